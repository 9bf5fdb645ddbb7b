import { helpFor } from '../../../content/help';
import { keyFor } from '../../../engine/keys/keys';
import type { Locale } from '../../../engine/settings';
import { keyName, menuName } from '../../../i18n/keys';

/** What a key is or does, in words. */
export function describeKey(id: string, locale: Locale): string | undefined {
  const { action, label } = keyFor(id);
  if (action.type === 'command') return helpFor(action.name)?.[locale];
  const name = action.type === 'menu' ? menuName(action.id, locale) : keyName(id, locale);
  return name === label ? undefined : name;
}
