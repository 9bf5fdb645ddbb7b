import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalcState } from '../../engine/state';
import { fromEnd } from '../../engine/paged';
import { calculatorStrings } from '../../i18n/screens/calculator';
import { DEFAULT_PREFERENCES } from '../../store/slices/preferences';
import { radius, space, useLocale, useStrings, useTheme } from '../ui';
import { CalculatorView } from './CalculatorView';
import { Display } from './display/Display';
import { spokenValue } from '../../i18n/values';
import { layoutFor, SMALL_PHONE } from './layout';
import { RingedKeyContext } from './Ring';

const LAYOUT = layoutFor(SMALL_PHONE.width, SMALL_PHONE.height - space.sm);

interface PictureProps {
  state: CalcState;
  /** The id of any key that the state shows, or `entry`. */
  ringedKey?: string;
  width: number;
}

interface FrameProps extends PictureProps {
  /** Of what is drawn, before it is scaled. */
  height: number;
  draw: (state: CalcState) => ReactNode;
}

function Frame({ state, ringedKey, width, height, draw }: FrameProps): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings(calculatorStrings);
  const settings = { ...state.settings, locale: useLocale() };
  const scale = (width - 2) / SMALL_PHONE.width;
  const top = fromEnd(state.stack, 1);
  return (
    <View
      accessible
      role="img"
      aria-label={strings.picture(state.entry.text || (top && spokenValue(top, settings)))}
      style={[
        styles.frame,
        { width, height: height * scale + 2, backgroundColor: colors.background, borderColor: colors.line },
      ]}
    >
      <View aria-hidden style={[styles.drawing, { height, transform: [{ scale }] }]}>
        <RingedKeyContext value={ringedKey}>{draw({ ...state, settings })}</RingedKeyContext>
      </View>
    </View>
  );
}

/** The home screen as it looks in a given state. It needs no store and takes no touch. */
export function CalculatorPicture(props: PictureProps): ReactElement {
  const draw = (state: CalcState): ReactElement => (
    <View style={styles.screen}>
      <CalculatorView state={state} layout={LAYOUT} {...DEFAULT_PREFERENCES} />
    </View>
  );
  return <Frame {...props} height={SMALL_PHONE.height} draw={draw} />;
}

/** The same, with no header and no keys. */
export function DisplayPicture(props: PictureProps): ReactElement {
  return <Frame {...props} height={LAYOUT.displayHeight} draw={(state) => <Display state={state} layout={LAYOUT} />} />;
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.lg, overflow: 'hidden' },
  drawing: { position: 'absolute', width: SMALL_PHONE.width, transformOrigin: 'top left', pointerEvents: 'none' },
  screen: { flex: 1, paddingTop: space.sm },
});
