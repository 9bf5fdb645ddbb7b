import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import { size, space, useTheme } from './theme';

type DialogAction = Pick<ButtonProps, 'label' | 'kind' | 'disabled'> & { onPress: () => void };

interface DialogProps {
  /** Leave it out to show the dialog for as long as it is drawn. */
  visible?: boolean;
  title: string;
  message?: string;
  /** The main one last. */
  actions: readonly DialogAction[];
  /** A tap outside, Escape or Android's Back. */
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({ visible = true, title, message, actions, onClose, children }: DialogProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card
          onAccessibilityEscape={onClose}
          style={[styles.dialog, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text>{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} style={styles.action} />
            ))}
          </View>
        </Card>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: { zIndex: 1, width: '100%', maxWidth: size.dialogWidth, flexShrink: 1, gap: space.lg },
  content: { gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
