import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { findCommand } from '../../../engine/commands/table';
import { inputsOf, type FormInput } from '../../../engine/keys/formInputs';
import type { Settings } from '../../../engine/settings';
import type { InputForm, Variable } from '../../../engine/state';
import { buildLabel } from '../../../i18n/values';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { FittedText, IconButton, size, space, useAnnouncement, useStrings, useTheme } from '../../ui';
import { useKeyPress } from '../controls';
import { KeyRing, RingedKeyContext } from '../Ring';
import { FIELD_HEIGHT, FieldRow } from './FieldRow';
import { Sketch } from './Sketch';
import { SKETCHES } from './sketches';

const TITLE_HEIGHT = 32;
const TALL = 330;

interface InputFormViewProps {
  form: InputForm;
  variables: readonly Variable[];
  draft: string;
  settings: Settings;
  width: number;
  height: number;
  scale: number;
}

export function InputFormView(props: InputFormViewProps): ReactElement {
  const { form, variables, draft, settings, width, height, scale } = props;
  const { colors } = useTheme();
  const strings = useStrings(calculatorStrings);
  const ringedKey = useContext(RingedKeyContext);
  const scroller = useRef<ScrollView>(null);
  const [fieldsHeight, setFieldsHeight] = useState(0);
  const sketch = SKETCHES.get(form.name);
  const sketchIsUnder = height > TALL * scale;
  const sketchWidth = Math.round(sketchIsUnder ? Math.min(width * 0.8, height / 2) : width * 0.34);
  const fairScale = (height - TITLE_HEIGHT * scale) / form.fields.length / FIELD_HEIGHT;
  const fieldScale = Math.max(scale, Math.min(scale * 1.3, fairScale));
  const fieldsWidth = sketch && !sketchIsUnder ? width - sketchWidth : width;

  function nameOf({ name, meaning }: FormInput): string {
    if (findCommand(form.name)) return buildLabel(name, settings.locale);
    return meaning ? `${name}: ${meaning[settings.locale]}` : name;
  }
  const names = inputsOf(form.name, variables).map(nameOf);
  useAnnouncement(names[form.focus]);

  const ringedField = form.fields.findIndex((_, index) => `field:${index}` === ringedKey);
  const fieldsAbove = Math.max(0, (ringedField < 0 ? form.focus : ringedField) - 1);
  const offset = (fieldsHeight * fieldsAbove) / form.fields.length;
  useEffect(() => scroller.current?.scrollTo({ y: offset, animated: false }), [offset]);

  return (
    <View style={[styles.form, !(sketch && sketchIsUnder) && styles.row]}>
      <View style={{ width: fieldsWidth }}>
        <View style={[styles.title, { height: TITLE_HEIGHT * scale }]}>
          <FittedText
            role="heading"
            text={form.name}
            variant="heading"
            width={fieldsWidth - size.touch}
            scale={scale}
            maxFontSizeMultiplier={1.3}
          />
        </View>
        <ScrollView
          ref={scroller}
          role="radiogroup"
          aria-label={form.name}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_, height) => setFieldsHeight(height)}
        >
          {form.fields.map((field, index) => (
            <FieldRow
              key={index}
              index={index}
              name={names[index] ?? ''}
              field={field}
              focused={index === form.focus}
              draft={index === form.focus ? draft : ''}
              settings={settings}
              width={fieldsWidth}
              scale={fieldScale}
            />
          ))}
        </ScrollView>
      </View>
      {sketch && (
        <View
          aria-hidden
          style={[styles.sketch, sketchIsUnder ? styles.under : styles.beside, { borderColor: colors.line }]}
        >
          <Sketch paths={sketch} focus={form.focus} width={sketchWidth - space.md} />
        </View>
      )}
      <View style={styles.close}>
        <IconButton
          icon={X}
          color="dim"
          label={strings.closeForm}
          onPress={useKeyPress('cancel')}
          hitSlop={space.xs}
          style={{ height: TITLE_HEIGHT * scale }}
        />
        <KeyRing id="cancel" inside />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  title: { justifyContent: 'center', paddingLeft: space.md },
  sketch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  beside: { paddingTop: space.lg, borderLeftWidth: 1 },
  under: { borderTopWidth: 1 },
  close: { position: 'absolute', top: 0, right: space.xs },
});
