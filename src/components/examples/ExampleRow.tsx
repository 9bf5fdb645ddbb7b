import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Example } from '../../content/examples/example';
import { categoryNames, exampleStrings } from '../../i18n/screens/examples';
import { useAppNavigation } from '../navigation/routes';
import { Icon, ListRow, radius, space, Text, useLocale, useTheme } from '../ui';

export const ExampleRow = memo(function ExampleRow({ example }: { example: Example }): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { colors } = useTheme();
  const { id, title, category, diagram } = example;
  return (
    <ListRow
      chevron
      testID={`example-${id}`}
      title={title[locale]}
      onPress={() => navigation.navigate('Example', { id })}
    >
      <View style={styles.facts}>
        <Text variant="caption" color="dim">
          {categoryNames[locale][category]}
        </Text>
        {diagram && (
          <View style={[styles.badge, { backgroundColor: colors.highlight }]}>
            <Icon icon={DraftingCompass} size={space.md} />
            <Text variant="tag">{exampleStrings[locale].diagram}</Text>
          </View>
        )}
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
