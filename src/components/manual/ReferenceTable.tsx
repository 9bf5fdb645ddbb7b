import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TableId } from '../../content/manual/chapter';
import { REFERENCE_TABLES, type ReferenceRow } from '../../content/manual/tables';
import { tableSearches } from '../../i18n/screens/manual';
import { ChoiceList } from '../settings/ChoiceList';
import { SearchField, space, Text, useLocale } from '../ui';

const renderRow = ({ label, figure, description }: ReferenceRow): ReactElement => (
  <View accessible testID="reference-row" style={styles.row}>
    <View style={styles.facts}>
      <Text variant="heading">{label}</Text>
      <Text style={styles.figure}>{figure}</Text>
    </View>
    <Text color="dim">{description}</Text>
  </View>
);

export function ReferenceTable({ table, introduction }: { table: TableId; introduction: ReactElement }): ReactElement {
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const groups = useMemo(() => REFERENCE_TABLES[table](locale), [table, locale]);
  return (
    <>
      <SearchField label={tableSearches[locale][table]} query={query} onChange={setQuery} style={styles.search} />
      <ChoiceList
        groups={groups}
        query={query}
        introduction={introduction}
        renderRow={renderRow}
        onShowAll={() => setQuery('')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md, marginBottom: space.sm },
  row: { gap: space.xxs, paddingHorizontal: space.lg, paddingVertical: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  figure: { maxWidth: '100%' },
});
