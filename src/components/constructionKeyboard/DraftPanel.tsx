import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '../../engine/errors';
import { draftOf, textInFull } from '../../engine/keys/draft';
import type { Settings } from '../../engine/settings';
import type { Entry } from '../../engine/state';
import { tapeReadout } from '../../engine/tape/readout';
import { formatQuantity } from '../../engine/units/format';
import type { Quantity } from '../../engine/value';
import { describeProblem } from '../../i18n/problems';
import { keyboardStrings } from '../../i18n/screens/constructionKeyboard';
import { EntryText } from '../calculator/entry/EntryText';
import {
  Chip,
  CopyButton,
  FittedText,
  IconButton,
  size,
  space,
  Text,
  TextField,
  Touchable,
  useAnnouncement,
  useStrings,
  useTheme,
} from '../ui';

/** As the stack will show it, and then as the tape will if that differs. */
function previewOf(value: Quantity, settings: Settings): string {
  const shown = formatQuantity(value, settings);
  const readout = tapeReadout(value, settings);
  return readout && readout.text !== shown ? `${shown}  ${readout.rounded ? '≈' : '='}  ${readout.text}` : shown;
}

interface DraftPanelProps {
  draft: Entry;
  value: Quantity | undefined;
  problem: Problem | undefined;
  settings: Settings;
  width: number;
  onChange: (draft: Entry) => void;
  onSubmit: () => void;
}

/** The text being edited, and under it its value or what is wrong with it. */
export function DraftPanel(props: DraftPanelProps): ReactElement {
  const { draft, value, problem, settings, width, onChange, onSubmit } = props;
  const { colors } = useTheme();
  const strings = useStrings(keyboardStrings);
  const [typing, setTyping] = useState(false);
  const room = width - size.touch - space.md;
  const error = problem && describeProblem(problem, settings.locale);
  useAnnouncement(error);

  return (
    <View style={[styles.panel, { backgroundColor: colors.panel, borderColor: colors.line }]}>
      <View testID="draft" style={styles.row}>
        <IconButton icon={Keyboard} color="dim" label={strings.typeOrPaste} onPress={() => setTyping(true)} />
        {typing ? (
          <TextField
            autoFocus
            hideLabel
            label={strings.value}
            value={draft.text}
            enterKeyHint="done"
            onChangeText={(text) => onChange(draftOf(text, true))}
            onSubmitEditing={onSubmit}
            onBlur={() => setTyping(false)}
            containerStyle={styles.text}
          />
        ) : (
          <Touchable aria-label={`${strings.value}: ${draft.text}`} onPress={() => setTyping(true)} style={styles.text}>
            <EntryText entry={draft} fault={problem?.span} mono={false} width={room} scale={1} />
          </Touchable>
        )}
      </View>
      <View style={styles.row}>
        {value && (
          <>
            <CopyButton text={textInFull(value)} />
            <View testID="preview" style={styles.text}>
              <FittedText
                text={previewOf(value, settings)}
                variant="result"
                align="right"
                width={room}
                maxFontSizeMultiplier={1.2}
              />
            </View>
          </>
        )}
        {error && (
          <Text role="alert" variant="caption" color="mark" maxFontSizeMultiplier={1.3} style={styles.error}>
            {error}
          </Text>
        )}
      </View>
      {problem?.readings && (
        <View style={styles.readings}>
          {problem.readings.map(
            (reading) =>
              'text' in reading && (
                <Chip
                  key={reading.text}
                  label={reading.label}
                  onPress={() => onChange(draftOf(reading.text, draft.typed))}
                />
              ),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingRight: space.md, paddingVertical: space.xs, borderTopWidth: 1, borderBottomWidth: 1 },
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  error: { flex: 1, paddingLeft: space.md },
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingLeft: space.md },
});
