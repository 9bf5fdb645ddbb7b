import { Fragment, type ReactElement } from 'react';
import { CHAPTERS } from '../../content/manual';
import { PARTS } from '../../content/manual/chapter';
import { manualStrings, partNames } from '../../i18n/screens/manual';
import type { ScreenProps } from '../navigation/routes';
import { ListRow, LocaleContext, RowGroup, Screen, Text, useLocale } from '../ui';
import { LanguageToggle } from './LanguageToggle';

export function ManualScreen({ navigation, route }: ScreenProps<'Manual'>): ReactElement {
  const appLocale = useLocale();
  const locale = route.params?.locale ?? appLocale;
  return (
    <LocaleContext value={locale}>
      <Screen title={manualStrings[locale].title} actions={<LanguageToggle />}>
        {PARTS.map((part) => (
          <Fragment key={part}>
            <Text role="heading" variant="label" color="dim">
              {partNames[locale][part]}
            </Text>
            <RowGroup>
              {CHAPTERS[locale].map(
                (chapter, index) =>
                  chapter.part === part && (
                    <ListRow
                      key={chapter.id}
                      chevron
                      testID={`chapter-${chapter.id}`}
                      title={`${index + 1}. ${chapter.title}`}
                      subtitle={chapter.summary}
                      onPress={() => navigation.navigate('Chapter', { id: chapter.id, locale })}
                    />
                  ),
              )}
            </RowGroup>
          </Fragment>
        ))}
      </Screen>
    </LocaleContext>
  );
}
