import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { countOf, fromEnd, type Paged } from '../../../engine/paged';
import type { Settings } from '../../../engine/settings';
import type { Value } from '../../../engine/value';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { space, Text, useStrings } from '../../ui';
import { useControls } from '../controls';
import { StackRow } from './StackRow';

const LEVELS_ALWAYS_SHOWN = 4;

const rowCount = (stack: Paged<Value>): number => Math.max(LEVELS_ALWAYS_SHOWN, countOf(stack));
const levelAt = (_: unknown, index: number): number => index + 1;

interface StackProps {
  stack: Paged<Value>;
  settings: Settings;
  width: number;
  scale: number;
}

export const Stack = memo(function Stack({ stack, ...row }: StackProps): ReactElement {
  const controls = useControls();
  const strings = useStrings(calculatorStrings);
  const list = useRef<VirtualizedList<number>>(null);
  const scrolled = useRef(false);

  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [stack]);

  return (
    <View style={styles.stack}>
      <VirtualizedList
        ref={list}
        inverted
        data={stack}
        getItemCount={rowCount}
        getItem={levelAt}
        keyExtractor={String}
        renderItem={({ item: level }) => <StackRow level={level} value={fromEnd(stack, level)} {...row} />}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          scrolled.current = nativeEvent.contentOffset.y > 0;
        }}
      />
      {controls && stack.length === 0 && (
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
  welcome: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxl,
    pointerEvents: 'none',
  },
});
