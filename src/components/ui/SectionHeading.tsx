import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { space, useTheme } from './theme';

/** Heads a section of a list. It is opaque, so that it can stick while the rows pass under it. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text role="heading" variant="label" color="dim" style={[styles.heading, { backgroundColor: colors.background }]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
