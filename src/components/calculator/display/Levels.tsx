import { createContext, memo, use, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { countOf, fromEnd, type Paged } from '../../../engine/paged';
import type { Settings } from '../../../engine/settings';
import type { Value } from '../../../engine/value';
import { useControls } from '../controls';
import { StackRow, type StackRowProps } from './StackRow';

const LEAST_ROW_HEIGHT = 29;
const MORE_FOR_LEVEL_1 = 12;

const levelAt = (_: unknown, index: number): number => index + 1;

/** Reaches the rows in sight without redrawing the list around them. */
export const NewestStackContext = createContext<Paged<Value>>([]);

function Level({ stack, ...row }: Omit<StackRowProps, 'value'> & { stack?: Paged<Value> }): ReactElement {
  return <StackRow {...row} value={fromEnd(stack ?? use(NewestStackContext), row.level)} />;
}

export interface StackPane {
  stack: Paged<Value>;
  settings: Settings;
  width: number;
  /** While the entry line is at rest. A whole number of rows is spread over it. */
  height: number;
  scale: number;
}

interface LevelsProps extends StackPane {
  listRef: Ref<VirtualizedList<number>>;
  onScroll: (offset: number) => void;
}

/** The rows in sight follow `NewestStackContext`, and those past the edge follow `stack`. */
export const Levels = memo(function Levels({ stack, height, listRef, onScroll, ...row }: LevelsProps): ReactElement {
  const controls = useControls();
  const more = MORE_FOR_LEVEL_1 * row.scale;
  const rowsInSight = Math.max(1, Math.floor((height - more) / (LEAST_ROW_HEIGHT * row.scale)));
  const rowHeight = (height - more) / rowsInSight;

  const renderLevel = (level: number): ReactElement => (
    <Level
      key={level}
      level={level}
      stack={level > rowsInSight ? stack : undefined}
      minHeight={rowHeight + (level === 1 ? more : 0)}
      {...row}
    />
  );

  // A picture stands in a page that scrolls, where a second list may not.
  if (!controls)
    return <View style={styles.still}>{Array.from({ length: rowsInSight }, levelAt).map(renderLevel)}</View>;

  return (
    <VirtualizedList
      ref={listRef}
      inverted
      data={stack}
      getItemCount={(pages: Paged<Value>) => Math.max(rowsInSight, countOf(pages))}
      initialNumToRender={rowsInSight + 1}
      getItem={levelAt}
      keyExtractor={String}
      renderItem={({ item }) => renderLevel(item)}
      windowSize={3}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
    />
  );
});

const styles = StyleSheet.create({
  still: { flex: 1, flexDirection: 'column-reverse' },
});
