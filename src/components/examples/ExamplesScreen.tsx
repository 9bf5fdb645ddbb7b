import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { EXAMPLES } from '../../content/examples';
import { CATEGORIES, type Category, type Example } from '../../content/examples/example';
import { search, searchIndex } from '../../content/examples/search';
import { categoryNames, exampleStrings } from '../../i18n/screens/examples';
import {
  cardList,
  CardRow,
  Chip,
  EmptyState,
  Screen,
  SearchField,
  space,
  Text,
  useAnnouncement,
  useLocale,
  useStrings,
} from '../ui';
import { ExampleRow } from './ExampleRow';

export function ExamplesScreen(): ReactElement {
  const locale = useLocale();
  const strings = useStrings(exampleStrings);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const index = useMemo(() => searchIndex(EXAMPLES, locale), [locale]);
  const found = useMemo(() => search(index, query, category), [index, query, category]);

  const list = useRef<FlatList<Example>>(null);
  useAnnouncement(strings.count(found.length));

  function searchFor(words: string): void {
    setQuery(words);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function resetFilters(): void {
    setQuery('');
    setCategory(null);
  }

  // They scroll with the list, which they would crowd out under a keyboard or with large text.
  const filters = (
    <View style={styles.filters}>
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
      <Text role="status" variant="label" color="dim">
        {strings.count(found.length)}
      </Text>
    </View>
  );

  return (
    <Screen title={strings.title} scroll={false}>
      <SearchField label={strings.search} query={query} onChange={searchFor} style={styles.search} />
      <FlatList
        ref={list}
        data={found}
        renderItem={({ item, index }) => (
          <CardRow index={index} count={found.length}>
            <ExampleRow example={item} />
          </CardRow>
        )}
        ListHeaderComponent={filters}
        initialNumToRender={12}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={cardList}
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
  search: { marginHorizontal: space.md, marginBottom: space.sm },
  filters: { gap: space.sm, paddingBottom: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
