import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AngleMode, Settings } from '../../../engine/settings';
import type { Entry } from '../../../engine/state';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { FittedText, Icon, size, space, Text, Touchable, typography, useStrings, useTheme } from '../../ui';
import { useControls, useKeyPress, type Status } from '../controls';
import { KeyRing } from '../Ring';
import { SettingChip } from '../SettingChip';
import { EntryField } from './EntryField';
import { EntryText } from './EntryText';
import { Running } from './Running';
import { useTyping } from './useTyping';

const TOGGLE_WIDTH = 32;

interface ButtonsProps {
  angle: AngleMode;
  typing: boolean;
  setTyping: (typing: boolean) => void;
}

const Buttons = memo(function Buttons({ angle, typing, setTyping }: ButtonsProps): ReactElement {
  const controls = useControls();
  const strings = useStrings(calculatorStrings);
  return (
    <>
      <Touchable
        // A click has already closed the field by the time it ends, and must not open it again.
        key={String(typing)}
        aria-label={typing ? strings.hideKeyboard : strings.showKeyboard}
        onPress={controls && (() => setTyping(!typing))}
        style={styles.toggle}
      >
        <Icon icon={typing ? KeyboardOff : Keyboard} color="dim" size={size.smallIcon} />
      </Touchable>
      <SettingChip
        label={angle.toUpperCase()}
        name={strings.angleMode[angle]}
        color="dim"
        onPress={useKeyPress('angle')}
        keyId="angle"
      />
    </>
  );
});

interface EntryLineProps {
  entry: Entry;
  settings: Settings;
  status?: Status;
  placeholder?: string;
  /** Raises the system keyboard at once, where there is no keypad. */
  startTyping?: boolean;
  width: number;
  height: number;
  scale: number;
}

export function EntryLine(props: EntryLineProps): ReactElement {
  const { entry, settings, status, startTyping = false, width, height, scale } = props;
  const { mode, angle } = settings;
  const { colors } = useTheme();
  const controls = useControls();
  const strings = useStrings(calculatorStrings);
  const [typing, setTyping] = useTyping(startTyping);
  const running = status?.running ?? false;
  const placeholder = props.placeholder ?? strings.placeholder[mode];
  const fault = status?.problem?.span;
  const note = status?.errorText ?? status?.messages.slice(-3).join('\n');
  const showsField = typing && !fault;
  const room = width - TOGGLE_WIDTH - size.touch - space.md;
  const { fontFamily, fontSize } = entry.text ? typography[mode === 'rpl' ? 'mono' : 'value'] : typography.caption;

  function beginTyping(): void {
    if (fault) controls?.send({ edit: entry.text, cursor: fault.end });
    setTyping(true);
  }

  return (
    <View testID={controls && 'entry'} style={[styles.line, { borderColor: colors.line }]}>
      {note ? (
        <Text
          role="alert"
          variant="caption"
          color={status?.errorText ? 'mark' : 'ink'}
          numberOfLines={6}
          maxFontSizeMultiplier={1.2}
          style={[
            styles.note,
            { fontSize: typography.caption.fontSize * scale, lineHeight: typography.caption.lineHeight * scale },
          ]}
        >
          {note}
        </Text>
      ) : null}
      <View style={[styles.row, { minHeight: height - 1 }]}>
        <Buttons angle={angle} typing={typing} setTyping={setTyping} />
        {!showsField && (
          <Touchable testID="entry-text" onPress={controls && beginTyping} style={styles.text}>
            {entry.text ? (
              <EntryText entry={entry} fault={fault} mono={mode === 'rpl'} width={room} scale={scale} />
            ) : (
              <FittedText
                text={placeholder}
                variant="caption"
                color="dim"
                align="right"
                width={room}
                scale={scale}
                minimumFontScale={1}
              />
            )}
          </Touchable>
        )}
        {controls && (
          // A focused field does not raise the keyboard when its props change, so a new one takes its place.
          <EntryField
            key={String(typing)}
            controls={controls}
            entry={entry}
            mode={mode}
            running={running}
            typing={typing}
            visible={showsField}
            placeholder={placeholder}
            font={{ fontFamily, fontSize: fontSize * scale }}
            onBlur={() => setTyping(false)}
          />
        )}
        {running && <Running />}
      </View>
      <KeyRing id="entry" inside />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderTopWidth: 1 },
  note: { paddingTop: space.xs, paddingHorizontal: space.md, marginBottom: -space.xs },
  row: { flexDirection: 'row', paddingRight: space.md },
  toggle: { width: TOGGLE_WIDTH, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xxs },
  text: { flex: 1, justifyContent: 'center', paddingVertical: space.xs },
});
