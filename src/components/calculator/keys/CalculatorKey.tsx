import Delete from 'lucide-react-native/icons/delete';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { keyFor, type Key } from '../../../engine/keys/keys';
import { keyName } from '../../../i18n/keys';
import { KeyCap, space, useLocale, type KeyCapProps, type KeyTone } from '../../ui';
import { useKeyPress } from '../controls';
import { KeyRing } from '../Ring';

const ICONS = new Map([
  ['undo', Undo2],
  ['⌫', Delete],
]);

const TONES: Record<Key['tone'], KeyTone> = {
  digit: 'digit',
  function: 'function',
  operator: 'operator',
  highlight: 'unit',
  tape: 'enter',
  plain: 'outline',
};

export const toneOf = ({ tone, label }: Key): KeyTone =>
  tone === 'function' && /^[A-Z]+$/.test(label) ? 'word' : TONES[tone];

interface CalculatorKeyProps extends Partial<Pick<KeyCapProps, 'tone' | 'scale' | 'onHold' | 'holdName'>> {
  id: string;
  width: number;
  height: number;
  /** Square, and with no gap to its neighbours. */
  flush?: boolean;
}

/** A key by its id. Outside the live calculator it is only drawn. */
export function CalculatorKey({ id, width, height, tone, flush, ...cap }: CalculatorKeyProps): ReactElement {
  const key = keyFor(id);
  return (
    <KeyCap
      {...cap}
      label={key.label}
      name={keyName(id, useLocale())}
      tone={tone ?? toneOf(key)}
      icon={ICONS.get(id)}
      italic={key.action.type === 'name'}
      onPress={useKeyPress(id)}
      width={width - (tone === 'bare' ? space.sm : space.xs)}
      style={[{ width, height }, flush && { borderRadius: 0 }]}
    >
      <KeyRing id={id} inside={flush} />
    </KeyCap>
  );
}
