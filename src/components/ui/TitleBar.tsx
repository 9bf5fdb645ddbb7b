import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../i18n/screens/common';
import { IconButton } from './IconButton';
import { useStrings } from './locale';
import { Text } from './Text';
import { space } from './theme';

export function TitleBar({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} label={useStrings(commonStrings).back} onPress={() => navigation.goBack()} />
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
});
