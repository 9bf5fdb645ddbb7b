import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...rest }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...rest} style={[styles.card, { backgroundColor: colors.panel, borderColor: colors.line }, style]}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="dim">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.line }]} />;
}

/** A card of a few rows, with a line between each and the next. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderWidth: 1, borderRadius: radius.lg },
  rows: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { height: 1 },
});
