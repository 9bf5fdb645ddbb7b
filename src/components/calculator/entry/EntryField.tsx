import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextStyle } from 'react-native';
import { useStore } from 'react-redux';
import type { Mode } from '../../../engine/settings';
import type { Entry } from '../../../engine/state';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import type { RootState } from '../../../store/reducer';
import { selectEntry } from '../../../store/selectors';
import { figures, LITERAL_INPUT, useStrings, useTheme } from '../../ui';
import type { Controls } from '../controls';
import { editTo, hardwareInput, returnInputs } from './typing';
import { useTypeAhead } from './useTypeAhead';

interface EntryFieldProps {
  controls: Controls;
  entry: Entry;
  mode: Mode;
  running: boolean;
  /** The person asked for the system keyboard. Otherwise the field only listens for a hardware one. */
  typing: boolean;
  visible: boolean;
  font: TextStyle;
  placeholder: string;
  onBlur: () => void;
}

export function EntryField(props: EntryFieldProps): ReactElement {
  const { controls, entry, mode, running, typing, visible, font, placeholder, onBlur } = props;
  const { send, attachField } = controls;
  const { colors } = useTheme();
  const strings = useStrings(calculatorStrings);
  // A phone can report an edit and a move of the caret before the next draw, when `entry` is already old.
  const { getState } = useStore<RootState>();
  const latest = (): Entry => selectEntry(getState());
  // While the text is the field's own, so is the caret: setting it then would fight the person's typing.
  const [ownText, setOwnText] = useState<string>();

  const [ahead, setAhead] = useTypeAhead(running, (text) => entry.text === '' && send(editTo(text, entry)));

  function enter(): void {
    if (!running) returnInputs(latest(), mode).forEach((input) => send(input));
    else if (ahead) send(ahead);
    setAhead('');
  }

  function change(text: string): void {
    if (running) return setAhead(text);
    setOwnText(text);
    send(typing ? editTo(text, latest()) : hardwareInput(text, latest(), mode));
  }

  function moveCursor(start: number, end: number): void {
    const { text, cursor, typed } = latest();
    const isPersonsMove = visible || (typed && text === ownText);
    if (running || !isPersonsMove || end > text.length || (start === end && end === cursor)) return;
    setOwnText(text);
    send({ edit: text, cursor: end });
  }

  return (
    <TextInput
      {...LITERAL_INPUT}
      ref={attachField}
      aria-label={strings.entryLine[mode]}
      value={running ? ahead : entry.text}
      placeholder={placeholder}
      placeholderTextColor={colors.dim}
      selection={running || entry.text === ownText ? undefined : { start: entry.cursor, end: entry.cursor }}
      autoFocus={typing}
      inputMode={typing ? undefined : 'none'}
      keyboardType={mode === 'rpl' ? 'ascii-capable' : 'default'}
      enterKeyHint="go"
      submitBehavior="submit"
      blurOnSubmit={false}
      disableFullscreenUI
      disableKeyboardShortcuts={!typing}
      cursorColor={colors.mark}
      maxFontSizeMultiplier={entry.text ? 1.3 : 1}
      onChangeText={change}
      onSelectionChange={({ nativeEvent: { selection } }) => moveCursor(selection.start, selection.end)}
      onSubmitEditing={enter}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && send({ key: 'cancel' })}
      onBlur={typing ? onBlur : undefined}
      style={[styles.field, figures, font, { color: colors.ink }, !visible && styles.unseen]}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0, padding: 0, textAlign: 'right', outlineWidth: 0, outlineStyle: 'solid' },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
