import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import { commonStrings } from '../../i18n/screens/common';
import { cardList, CardRow, EmptyState, SectionHeading, useStrings } from '../ui';
import { matchingChoices, type Choice, type ChoiceGroup } from './primeKeyChoices';

interface ChoiceListProps<Row extends Choice> {
  groups: readonly ChoiceGroup<Row>[];
  query: string;
  /** Scrolls with the list, and makes way for the matches of a search. */
  introduction?: ReactElement;
  renderRow: (row: Row) => ReactElement;
  onShowAll: () => void;
}

/** Commands, units or constants under their headings, or those that match a search. */
export function ChoiceList<Row extends Choice>(props: ChoiceListProps<Row>): ReactElement {
  const { groups, query, introduction, renderRow, onShowAll } = props;
  const strings = useStrings(commonStrings);
  const searching = query.trim() !== '';
  const sections: readonly ChoiceGroup<Row>[] = searching
    ? [{ key: 'matches', title: strings.matches, data: matchingChoices(groups, query) }]
    : groups;
  return (
    <SectionList
      // Each search starts at its best match.
      key={query}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index, section }) => (
        <CardRow index={index} count={section.data.length}>
          {renderRow(item)}
        </CardRow>
      )}
      renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
      stickySectionHeadersEnabled
      windowSize={5}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={cardList}
      ListHeaderComponent={searching ? null : introduction}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={strings.noMatch}
          message={strings.noMatchAdvice}
          action={{ label: strings.showAll, onPress: onShowAll }}
        />
      }
    />
  );
}
