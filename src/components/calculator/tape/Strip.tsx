import { memo, useContext, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FRACTION_KEYS } from '../../../engine/keys/layout';
import type { CalcState } from '../../../engine/state';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { Touchable, useStrings, useTheme } from '../../ui';
import { useControls } from '../controls';
import { CalculatorKey } from '../keys/CalculatorKey';
import { RingedKeyContext } from '../Ring';
import { Blade } from './Blade';

interface Bar {
  width: number;
  height: number;
  scale: number;
}

const FractionKeys = memo(function FractionKeys({ width, height, scale }: Bar): ReactElement {
  const { colors } = useTheme();
  const keyWidth = (width + 1) / FRACTION_KEYS.length - 1;
  return (
    <View style={[styles.fractions, { backgroundColor: colors.tapeLine }]}>
      {FRACTION_KEYS.map((id) => (
        <CalculatorKey key={id} id={id} flush width={keyWidth} height={height - 1} scale={scale} />
      ))}
    </View>
  );
});

interface StripProps extends Bar {
  stack: CalcState['stack'];
  hasKeys: boolean;
  entering: boolean;
  /** Where to mark the blade, if there is a length to draw. */
  inches: number | null;
}

/** The blade, which in FT turns into fraction keys during an entry, on a tap, and when there is no length. */
export const Strip = memo(function Strip({ stack, hasKeys, entering, inches, ...bar }: StripProps): ReactElement {
  const { colors } = useTheme();
  const controls = useControls();
  const ringedKey = useContext(RingedKeyContext);
  const strings = useStrings(calculatorStrings);
  const [tappedAt, setTappedAt] = useState<CalcState['stack']>();
  const wantsKeys = entering || tappedAt === stack || FRACTION_KEYS.includes(ringedKey ?? '');
  const showsBlade = inches !== null && !(hasKeys && wantsKeys);

  return (
    <View style={{ height: bar.height, backgroundColor: colors.tape }}>
      {showsBlade && (
        <Touchable
          aria-label={strings.showFractions}
          onPress={controls && hasKeys ? () => setTappedAt(stack) : undefined}
        >
          <Blade inches={inches} width={bar.width} height={bar.height} />
        </Touchable>
      )}
      {hasKeys && (
        // Hidden and not removed, so that the first digit of an entry has no keys to build.
        <View collapsable={false} aria-hidden={showsBlade} style={showsBlade && styles.hidden}>
          <FractionKeys {...bar} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fractions: { flexDirection: 'row', gap: 1, paddingTop: 1 },
  // Under `display: none` iOS makes no views, and the keys' gestures would have nothing to attach to.
  hidden: Platform.select({ web: { display: 'none' }, default: { height: 0, overflow: 'hidden' } }),
});
