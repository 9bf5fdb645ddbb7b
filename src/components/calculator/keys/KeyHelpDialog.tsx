import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { stackEffect } from '../../../content/help';
import { findCommand } from '../../../engine/commands/table';
import { keyFor, type KeyAction } from '../../../engine/keys/keys';
import type { Variable } from '../../../engine/state';
import { findConstant } from '../../../engine/units/constants';
import type { Value } from '../../../engine/value';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { commonStrings } from '../../../i18n/screens/common';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings, selectVariables } from '../../../store/selectors';
import { Dialog, radius, space, Text, useStrings, useTheme } from '../../ui';
import { shownText } from '../../../i18n/values';
import { describeKey } from './describeKey';

const LONGEST_VALUE = 400;

function valueBehind(action: KeyAction, variables: readonly Variable[]): Value | undefined {
  if (action.type === 'constant') return findConstant(action.name)?.quantity;
  return action.type === 'variable' ? variables.find(({ name }) => name === action.name)?.value : undefined;
}

export function KeyHelpDialog({ keyId, onClose }: { keyId: string; onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const settings = useAppSelector(selectSettings);
  const strings = useStrings(calculatorStrings);
  const { close } = useStrings(commonStrings);
  const { label, action } = keyFor(keyId);
  const value = valueBehind(action, useAppSelector(selectVariables));
  const command = action.type === 'command' ? findCommand(action.name) : undefined;

  const fact = (title: string, text: string | undefined): ReactElement | null =>
    text ? (
      <View style={[styles.fact, { backgroundColor: colors.background }]}>
        <Text variant="label" color="dim">
          {title}
        </Text>
        <Text variant="item">{text}</Text>
      </View>
    ) : null;

  return (
    <Dialog
      title={label}
      message={describeKey(keyId, settings.locale)}
      actions={[{ label: close, onPress: onClose }]}
      onClose={onClose}
    >
      {fact(strings.takesAndGives, command && stackEffect(command.name, settings.locale))}
      {settings.mode === 'rpl' &&
        command &&
        fact(strings.example, strings.gives(command.example[0], command.example[1].join('  ')))}
      {fact(strings.value, value && shownText(value, settings, LONGEST_VALUE))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fact: { gap: space.xs, padding: space.md, borderRadius: radius.md },
});
