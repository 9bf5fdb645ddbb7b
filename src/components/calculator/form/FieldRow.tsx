import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Settings } from '../../../engine/settings';
import type { FormField } from '../../../engine/state';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { FittedText, space, Touchable, useStrings, useTheme } from '../../ui';
import { useKeyPress } from '../controls';
import { spokenValue } from '../../../i18n/values';
import { ValueText } from '../display/ValueText';
import { KeyRing } from '../Ring';

export const FIELD_HEIGHT = 36;
const FOCUS_BAR = 4;

interface FieldRowProps {
  index: number;
  name: string;
  field: FormField;
  focused: boolean;
  /** What is being typed for it. */
  draft: string;
  settings: Settings;
  width: number;
  scale: number;
}

export function FieldRow({ index, name, field, focused, draft, settings, width, scale }: FieldRowProps): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings(calculatorStrings);
  const { value, from } = field;
  const origin = draft || from === 'typed' || from === 'nothing' ? '' : strings.fieldFrom[from];
  const room = width - FOCUS_BAR - 2 * space.sm;
  const nameWidth = room * 0.55;
  const valueWidth = room - nameWidth;
  const text = { width: valueWidth, scale, maxFontSizeMultiplier: 1.3, minimumFontScale: 0.85 };
  return (
    <Touchable
      testID={`field-${index}`}
      role="radio"
      aria-checked={focused}
      aria-label={`${name}: ${value ? spokenValue(value, settings) : strings.emptyField}${origin && `, ${origin}`}`}
      onPress={useKeyPress(`field:${index}`)}
      style={[
        styles.row,
        { minHeight: FIELD_HEIGHT * scale, borderColor: colors.line },
        focused && { backgroundColor: colors.highlight },
      ]}
    >
      {focused && <View style={[styles.focusBar, { backgroundColor: colors.mark }]} />}
      <View>
        <FittedText
          {...text}
          text={name}
          variant="item"
          width={nameWidth}
          minimumFontScale={0.75}
          scale={scale * 0.875}
        />
        {origin !== '' && <FittedText {...text} text={origin} variant="caption" color="dim" scale={scale * 0.8} />}
      </View>
      {value && !draft ? (
        <ValueText value={value} settings={settings} width={valueWidth} scale={scale} />
      ) : (
        <FittedText {...text} text={draft || '—'} color={draft ? 'ink' : 'dim'} align="right" minimumFontScale={0.66} />
      )}
      <KeyRing id={`field:${index}`} inside />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: FOCUS_BAR + space.sm,
    paddingRight: space.sm,
    borderTopWidth: 1,
  },
  focusBar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: FOCUS_BAR },
});
