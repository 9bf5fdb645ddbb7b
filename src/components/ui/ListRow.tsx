import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { size, space, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** The row opens another screen. */
  chevron?: boolean;
  /** Stands beside the part that is pressed, so it may hold buttons of its own. */
  trailing?: ReactNode;
  /** Stands under the title. */
  children?: ReactNode;
}

export function ListRow({ title, subtitle, icon, chevron, trailing, children, ...press }: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      <View style={styles.words}>
        <Text variant="item">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="dim">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {chevron && <Icon icon={ChevronRight} color="dim" size={size.smallIcon} />}
    </>
  );
  return (
    <View style={[styles.row, { backgroundColor: colors.panel }]}>
      {press.onPress ? (
        <Touchable {...press} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View testID={press.testID} style={styles.main}>
          {content}
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: size.touch + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xxs },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
});
