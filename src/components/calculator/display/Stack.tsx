import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { countOf, fromEnd, type Paged } from '../../../engine/paged';
import type { Settings } from '../../../engine/settings';
import type { Value } from '../../../engine/value';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { space, Text, useStrings } from '../../ui';
import { useControls } from '../controls';
import { StackRow } from './StackRow';

const LEAST_ROW_HEIGHT = 29;
const MORE_FOR_LEVEL_1 = 12;

const levelAt = (_: unknown, index: number): number => index + 1;

interface StackProps {
  stack: Paged<Value>;
  settings: Settings;
  /** An error in the entry line takes the room that the welcome needs. */
  hasError: boolean;
  width: number;
  /** While the entry line is at rest. A whole number of rows is spread over it. */
  height: number;
  scale: number;
}

export const Stack = memo(function Stack({ stack, hasError, height, ...row }: StackProps): ReactElement {
  const controls = useControls();
  const strings = useStrings(calculatorStrings);
  const list = useRef<VirtualizedList<number>>(null);
  const scrolled = useRef(false);
  const more = MORE_FOR_LEVEL_1 * row.scale;
  const rowsInSight = Math.max(1, Math.floor((height - more) / (LEAST_ROW_HEIGHT * row.scale)));
  const rowHeight = (height - more) / rowsInSight;

  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [stack]);

  const renderLevel = (level: number): ReactElement => (
    <StackRow
      key={level}
      level={level}
      value={fromEnd(stack, level)}
      minHeight={rowHeight + (level === 1 ? more : 0)}
      {...row}
    />
  );

  // A picture stands in a page that scrolls, where a second list may not.
  if (!controls)
    return (
      <View style={[styles.stack, styles.still]}>{Array.from({ length: rowsInSight }, levelAt).map(renderLevel)}</View>
    );

  return (
    <View style={styles.stack}>
      <VirtualizedList
        ref={list}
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
        onScroll={({ nativeEvent }) => {
          scrolled.current = nativeEvent.contentOffset.y > 0;
        }}
      />
      {stack.length === 0 && !hasError && (
        <View style={styles.welcome}>
          <Text variant="caption" color="dim" align="center" maxFontSizeMultiplier={1.3}>
            {strings.welcome}
          </Text>
          <Text variant="button" color="dim" align="center" maxFontSizeMultiplier={1.3}>
            {strings.firstSum[row.settings.mode]}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
  still: { flexDirection: 'column-reverse' },
  welcome: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxl,
    pointerEvents: 'none',
  },
});
