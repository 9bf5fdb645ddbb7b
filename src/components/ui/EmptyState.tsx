import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, size, space, useTheme } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor: colors.highlight }]}>
        <Icon icon={icon} size={space.xxl} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="dim" align="center">
          {message}
        </Text>
      )}
      {action && <Button kind="primary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: size.dialogWidth,
    padding: space.xl,
  },
  badge: { marginBottom: space.sm, padding: space.lg, borderRadius: radius.lg },
  action: { marginTop: space.md },
});
