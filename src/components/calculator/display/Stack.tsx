import { memo, useCallback, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type VirtualizedList } from 'react-native';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { space, Text, useStrings } from '../../ui';
import { Levels, NewestStackContext, type StackPane } from './Levels';

interface StackProps extends StackPane {
  /** An error in the entry line takes the room that the welcome needs. */
  hasError: boolean;
}

export const Stack = memo(function Stack({ stack, hasError, ...pane }: StackProps): ReactElement {
  const strings = useStrings(calculatorStrings);
  // A key's result is drawn first, and the rows out of sight follow.
  const listed = useDeferredValue(stack);
  const list = useRef<VirtualizedList<number>>(null);
  const scrolled = useRef(false);
  const noteScroll = useCallback((offset: number): void => {
    scrolled.current = offset > 0;
  }, []);

  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [stack]);

  return (
    <View style={styles.stack}>
      <NewestStackContext value={stack}>
        <Levels {...pane} stack={listed} listRef={list} onScroll={noteScroll} />
      </NewestStackContext>
      {stack.length === 0 && !hasError && (
        <View style={styles.welcome}>
          <Text variant="caption" color="dim" align="center" maxFontSizeMultiplier={1.3}>
            {strings.welcome}
          </Text>
          <Text variant="button" color="dim" align="center" maxFontSizeMultiplier={1.3}>
            {strings.firstSum[pane.settings.mode]}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
  welcome: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxl,
    pointerEvents: 'none',
  },
});
