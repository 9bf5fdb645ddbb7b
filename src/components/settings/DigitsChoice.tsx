import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatReal } from '../../engine/numbers/format';
import { DIGITS, PI } from '../../engine/numbers/real';
import { settingsStrings } from '../../i18n/screens/settings';
import { changeSettings } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { FittedText, IconButton, Segmented, space, Text, useAnnouncement, useStrings } from '../ui';

const FEWEST = 2;
const USUAL = [4, 6, 8, 12, 20, DIGITS].map((value) => ({ value, label: String(value) }));

export function DigitsChoice(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const strings = useStrings(settingsStrings);
  const { digits, notation, places } = settings;
  const isStandard = notation === 'std';
  // Digits count only in the standard notation, so choosing them leaves FIX, SCI or ENG.
  const choose = (count: number): void => dispatch(changeSettings({ digits: count, notation: 'std' }));
  const format = isStandard ? strings.digitCount(digits) : `${notation.toUpperCase()} ${places}`;
  useAnnouncement(format);
  return (
    <>
      <Segmented label={strings.digits} options={USUAL} value={isStandard ? digits : 0} onChange={choose} />
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          fill="track"
          label={strings.fewerDigits}
          disabled={digits <= FEWEST}
          onPress={() => choose(digits - 1)}
        />
        <Text role="status" variant="heading" align="center" style={styles.count}>
          {format}
        </Text>
        <IconButton
          icon={Plus}
          fill="track"
          label={strings.moreDigits}
          disabled={digits >= DIGITS}
          onPress={() => choose(digits + 1)}
        />
      </View>
      <FittedText
        text={`π = ${formatReal(PI, settings)}`}
        variant="caption"
        color="dim"
        align="center"
        minimumFontScale={0.9}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  count: { flex: 1 },
});
