import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type ListRenderItem } from 'react-native';
import type { TableId } from '../../content/manual/chapter';
import { REFERENCE_TABLES, type ReferenceRow } from '../../content/manual/tables';
import { manualStrings, tableSearches } from '../../i18n/screens/manual';
import { primeKeysStrings } from '../../i18n/screens/primeKeys';
import { matchingChoices } from '../settings/primeKeyChoices';
import { Divider, EmptyState, SectionHeading, space, Text, TextField, useLocale, useTheme } from '../ui';

function Row({ label, figure, description }: ReferenceRow): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible testID="reference-row" style={[styles.row, { backgroundColor: colors.panel }]}>
      <View style={styles.facts}>
        <Text variant="heading">{label}</Text>
        <Text style={styles.figure}>{figure}</Text>
      </View>
      <Text color="dim">{description}</Text>
    </View>
  );
}

const renderRow: ListRenderItem<ReferenceRow> = ({ item }) => <Row {...item} />;

interface ReferenceTableProps {
  table: TableId;
  /** Scrolls with the table, and makes way for the matches of a search. */
  introduction: ReactElement;
}

export function ReferenceTable({ table, introduction }: ReferenceTableProps): ReactElement {
  const locale = useLocale();
  const strings = manualStrings[locale];
  const [query, setQuery] = useState('');
  const whole = useMemo(() => REFERENCE_TABLES[table](locale), [table, locale]);
  const searching = query.trim() !== '';
  const sections = searching
    ? [{ key: 'matches', title: primeKeysStrings[locale].matches, data: matchingChoices(whole, query) }]
    : whole;

  return (
    <>
      <View style={styles.search}>
        <TextField
          hideLabel
          label={tableSearches[locale][table]}
          placeholder={tableSearches[locale][table]}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {/* The key starts each search at its best match. */}
      <SectionList
        key={query}
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
        stickySectionHeadersEnabled
        ItemSeparatorComponent={Divider}
        windowSize={5}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={searching ? null : <View style={styles.introduction}>{introduction}</View>}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={strings.noMatch}
            message={strings.noMatchAdvice}
            action={{ label: strings.showAll, onPress: () => setQuery('') }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.sm },
  introduction: { padding: space.md },
  row: { gap: space.xxs, paddingHorizontal: space.lg, paddingVertical: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  figure: { flexShrink: 1 },
});
