import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Prose, radius, space, Text, useTheme } from '../ui';

export function Heading({ text }: { text: string }): ReactElement {
  return (
    <Text role="heading" variant="title" style={styles.heading}>
      {text}
    </Text>
  );
}

export function Paragraph({ text }: { text: string }): ReactElement {
  return <Prose text={text.split('`')} style={styles.paragraph} />;
}

export function Points({ points }: { points: readonly string[] }): ReactElement {
  return (
    <View role="list" style={styles.points}>
      {points.map((point) => (
        <View key={point} role="listitem" style={styles.row}>
          <Text aria-hidden color="dim">
            •
          </Text>
          <Paragraph text={point} />
        </View>
      ))}
    </View>
  );
}

export function Caution({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, styles.caution, { backgroundColor: colors.highlight }]}>
      <View>
        <Icon icon={TriangleAlert} />
      </View>
      <Paragraph text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md },
  paragraph: { flexShrink: 1 },
  points: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  caution: { padding: space.md, borderRadius: radius.md },
});
