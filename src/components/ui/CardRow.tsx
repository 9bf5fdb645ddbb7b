import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, space, useTheme } from './theme';

/** The content style of a list of card rows. */
export const cardList: ViewStyle = { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.md };

interface CardRowProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row's share of a card, for a list too long to draw whole. */
export function CardRow({ index, count, children }: CardRowProps): ReactElement {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.panel, borderColor: colors.line };
  return (
    <View style={[styles.row, look, index === 0 && styles.first, index === count - 1 && styles.last]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
});
