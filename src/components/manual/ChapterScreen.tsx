import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHAPTERS } from '../../content/manual';
import { manualStrings } from '../../i18n/screens/manual';
import type { ScreenProps } from '../navigation/routes';
import { Button, LocaleContext, Screen, space } from '../ui';
import { ChapterText } from './ChapterText';
import { LanguageToggle } from './LanguageToggle';
import { ReferenceTable } from './ReferenceTable';

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>): ReactElement {
  const { id, locale } = route.params;
  const strings = manualStrings[locale];
  const chapters = CHAPTERS[locale];
  const index = chapters.findIndex((each) => each.id === id);
  const { table } = chapters[index];

  const turn = (pages: number): void => navigation.setParams({ id: chapters[index + pages].id });
  const text = <ChapterText chapter={chapters[index]} />;
  return (
    <LocaleContext value={locale}>
      {/* The key starts each chapter at its top. */}
      <Screen
        key={id}
        title={strings.chapterOf(index + 1, chapters.length)}
        actions={<LanguageToggle />}
        scroll={!table}
        footer={
          <View style={styles.turns}>
            <Button label={strings.previous} disabled={index === 0} onPress={() => turn(-1)} style={styles.turn} />
            <Button
              kind="primary"
              label={strings.next}
              disabled={index === chapters.length - 1}
              onPress={() => turn(1)}
              style={styles.turn}
            />
          </View>
        }
      >
        {table ? <ReferenceTable table={table} introduction={text} /> : text}
      </Screen>
    </LocaleContext>
  );
}

const styles = StyleSheet.create({
  turns: { flexDirection: 'row', gap: space.sm },
  turn: { flex: 1 },
});
