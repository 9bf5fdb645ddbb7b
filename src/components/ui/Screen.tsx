import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, useTheme } from './theme';
import { TitleBar } from './TitleBar';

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
  const width = !wide && styles.readable;
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" role="main" style={styles.fill}>
        <View style={width}>
          <TitleBar title={title} actions={actions} />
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
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.md, paddingBottom: space.xl },
  footer: { gap: space.sm, padding: space.md },
});
