import type { ReactElement } from 'react';
import { StyleSheet, VirtualizedList } from 'react-native';
import { countOf, fromEnd, type Paged } from '../../engine/paged';
import { cardList, CardRow } from './CardRow';
import { Text } from './Text';
import { space } from './theme';

interface NewestFirstListProps<Item> {
  /** Oldest first. */
  pages: Paged<Item>;
  caption?: string;
  /** `older` counts the items that came before this one. */
  renderRow: (item: Item, older: number) => ReactElement;
}

/** A card of rows over a list of any length. It reads only the items near the screen, and never copies the list. */
export function NewestFirstList<Item extends { id: string }>(props: NewestFirstListProps<Item>): ReactElement {
  const { pages, caption, renderRow } = props;
  const count = countOf(pages);
  return (
    <VirtualizedList<Item>
      data={pages}
      getItemCount={() => count}
      getItem={(_, index) => fromEnd(pages, index + 1) as Item}
      keyExtractor={({ id }) => id}
      initialNumToRender={12}
      windowSize={7}
      tabIndex={0}
      contentContainerStyle={cardList}
      ListHeaderComponent={
        caption === undefined ? null : (
          <Text variant="caption" color="dim" align="center" style={styles.caption}>
            {caption}
          </Text>
        )
      }
      renderItem={({ item, index }) => (
        <CardRow index={index} count={count}>
          {renderRow(item, count - index - 1)}
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: space.md },
});
