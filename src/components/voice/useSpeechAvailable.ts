import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Locale } from '../../engine/settings';
import { useLocale, useServices } from '../ui';

/** Asks again on each return to the app, since a language may have been installed or removed meanwhile. */
export function useSpeechAvailable(): boolean {
  const { speech } = useServices();
  const locale = useLocale();
  const [available, setAvailable] = useState<Partial<Record<Locale, boolean>>>({});

  useEffect(() => {
    async function check(): Promise<void> {
      const answer = await speech.isAvailable(locale);
      setAvailable((known) => ({ ...known, [locale]: answer }));
    }
    check();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => subscription.remove();
  }, [speech, locale]);

  return available[locale] ?? false;
}
