import { createContext, useContext } from 'react';
import type { Locale, Translated } from '../../engine/settings';

export const LocaleContext = createContext<Locale>('en');

export const useLocale = (): Locale => useContext(LocaleContext);

export const useStrings = <Strings>(strings: Translated<Strings>): Strings => strings[useLocale()];
