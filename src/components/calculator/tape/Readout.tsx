import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Settings } from '../../../engine/settings';
import type { TapeReadout } from '../../../engine/tape/readout';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { spokenTape } from '../../../i18n/spoken';
import { FittedText, size, space, Text, Touchable, useStrings, useTheme } from '../../ui';
import { useControls } from '../controls';
import { SettingChip } from '../SettingChip';

const ABOUT_WIDTH = 12;

interface ReadoutProps {
  readout: TapeReadout | null;
  settings: Settings;
  width: number;
  height: number;
  scale: number;
}

export const Readout = memo(function Readout({ readout, settings, width, height, scale }: ReadoutProps): ReactElement {
  const { fractionDenominator, inchesOnly, locale } = settings;
  const { colors } = useTheme();
  const controls = useControls();
  const strings = useStrings(calculatorStrings);
  const room = width - space.xs - size.touch - space.md - (readout?.rounded ? ABOUT_WIDTH : 0);
  return (
    <View style={[styles.row, { minHeight: height, backgroundColor: colors.tape }]}>
      <SettingChip
        label={`1/${fractionDenominator}`}
        name={`${strings.denominator}: 1/${fractionDenominator}`}
        color="onTape"
        onPress={controls?.pickDenominator}
        keyId={`tape:${fractionDenominator}`}
      />
      <View testID={controls && 'tape'} style={styles.place}>
        {readout && (
          <Touchable
            aria-label={strings.tape(readout.parts ? spokenTape(readout.parts, locale) : readout.text, readout.rounded)}
            accessibilityHint={inchesOnly ? strings.showFeet : strings.showInches}
            onPress={controls && (() => controls.changeSettings({ inchesOnly: !inchesOnly }))}
            style={styles.length}
          >
            {readout.rounded && (
              <Text variant="item" color="onTape" allowFontScaling={false} style={styles.about}>
                ≈
              </Text>
            )}
            <FittedText
              text={readout.text}
              variant="result"
              color="onTape"
              align="right"
              width={room}
              scale={scale}
              minimumFontScale={0.5}
              maxFontSizeMultiplier={1.2}
            />
          </Touchable>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.xs, paddingRight: space.md },
  place: { flex: 1 },
  length: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  about: { width: ABOUT_WIDTH },
});
