import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { EXAMPLES } from '../../content/examples';
import { CATEGORIES, type Category, type Example } from '../../content/examples/example';
import { search, searchIndex } from '../../content/examples/search';
import { categoryNames, exampleStrings } from '../../i18n/screens/examples';
import { Chip, Divider, EmptyState, Screen, space, Text, TextField, useLocale, useStrings } from '../ui';
import { ExampleRow } from './ExampleRow';

const renderRow: ListRenderItem<Example> = ({ item }) => <ExampleRow example={item} />;

export function ExamplesScreen(): ReactElement {
  const locale = useLocale();
  const strings = useStrings(exampleStrings);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const index = useMemo(() => searchIndex(EXAMPLES, locale), [locale]);
  const found = useMemo(() => search(index, query, category), [index, query, category]);

  function resetFilters(): void {
    setQuery('');
    setCategory(null);
  }

  return (
    <Screen title={strings.title} scroll={false}>
      <View style={styles.filters}>
        <TextField
          hideLabel
          label={strings.search}
          placeholder={strings.search}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
        <View role="group" aria-label={strings.categories} style={styles.chips}>
          {CATEGORIES.map((each) => (
            <Chip
              key={each}
              label={categoryNames[locale][each]}
              selected={each === category}
              onPress={() => setCategory(each === category ? null : each)}
            />
          ))}
        </View>
        <Text aria-live="polite" variant="label" color="dim">
          {strings.count(found.length)}
        </Text>
      </View>
      <FlatList
        key={category}
        data={found}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        initialNumToRender={12}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={strings.noMatch}
            message={strings.noMatchAdvice}
            action={{ label: strings.resetFilters, onPress: resetFilters }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  list: { flexGrow: 1 },
});
