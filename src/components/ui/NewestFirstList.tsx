import type { ReactElement } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { countOf, fromEnd, type Paged } from '../../engine/paged';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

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
  const { colors } = useTheme();
  const count = countOf(pages);
  const look = { backgroundColor: colors.panel, borderColor: colors.line };
  return (
    <VirtualizedList<Item>
      data={pages}
      getItemCount={() => count}
      getItem={(_, index) => fromEnd(pages, index + 1) as Item}
      keyExtractor={({ id }) => id}
      initialNumToRender={12}
      windowSize={7}
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        caption === undefined ? null : (
          <Text variant="caption" color="dim" align="center" style={styles.caption}>
            {caption}
          </Text>
        )
      }
      renderItem={({ item, index }) => (
        <View style={[styles.row, look, index === 0 && styles.first, index === count - 1 && styles.last]}>
          {renderRow(item, count - index - 1)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.md },
  caption: { paddingBottom: space.md },
  row: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
});
