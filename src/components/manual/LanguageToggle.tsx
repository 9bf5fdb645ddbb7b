import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LOCALES, type Locale } from '../../engine/settings';
import { manualStrings } from '../../i18n/screens/manual';
import { settingsStrings } from '../../i18n/screens/settings';
import { useAppNavigation } from '../navigation/routes';
import { Segmented, size, space, useLocale } from '../ui';

const LANGUAGES = LOCALES.map((value) => ({
  value,
  label: value.toUpperCase(),
  name: settingsStrings[value].languageName,
}));

/** Changes the manual alone, since the app's language also decides how `1.250` is read. */
export function LanguageToggle(): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();

  function choose(chosen: Locale): void {
    for (const { key, name } of navigation.getState().routes) {
      if (name !== 'Manual' && name !== 'Chapter') continue;
      navigation.dispatch({ ...CommonActions.setParams({ locale: chosen }), source: key });
    }
  }

  return (
    <Segmented
      label={manualStrings[locale].language}
      options={LANGUAGES}
      value={locale}
      onChange={choose}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { width: LOCALES.length * (size.touch + space.xs) },
});
