import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStrings } from '../../i18n/screens/common';
import { IconButton } from './IconButton';
import { useStrings } from './locale';
import { Text } from './Text';
import { size, space, useTheme } from './theme';

interface ScreenProps {
  title: string;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Turn it off where the screen holds its own list. The content then has no padding. */
  scroll?: boolean;
  /** Takes a tablet's whole width, where other pages keep to a readable one. */
  wide?: boolean;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, actions, scroll = true, wide = false, footer, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const width = !wide && styles.readable;
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" role="main" style={styles.fill}>
        <View style={[styles.header, width]}>
          <IconButton icon={ChevronLeft} label={strings.back} onPress={() => navigation.goBack()} />
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.fill}>
            {title}
          </Text>
          {actions}
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={[styles.content, width]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, width]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, width]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.md, paddingBottom: space.xl },
  footer: { gap: space.sm, padding: space.md },
});
