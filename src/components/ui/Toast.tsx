import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';
import { radius, size, space, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, action?: Toast['action']) => void;

const READING_MS = 2500;
const DECIDING_MS = 6000;

const ToastContext = createContext<ShowToast>(() => {});

/** Gives a function that shows a short message, with one action such as Undo if need be. */
export const useToast = (): ShowToast => useContext(ToastContext);

interface ToastProviderProps {
  /** Names the screen in front. A toast's button does not follow the person to another. */
  screen: string;
  /** For a screen with a keypad at its foot. */
  atTop: boolean;
  children: ReactNode;
}

export function ToastProvider({ screen, atTop, children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [show] = useState((): ShowToast => (message, action) => setToast({ message, action }));
  const [lastScreen, setLastScreen] = useState(screen);
  if (screen !== lastScreen) {
    setLastScreen(screen);
    if (toast?.action) setToast(null);
  }
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && <ToastView {...toast} atTop={atTop} onDone={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Only its button takes a touch, so that it never swallows a press on a key beneath. */
function ToastView({ message, action, atTop, onDone }: Toast & { atTop: boolean; onDone: () => void }): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.place, atTop ? { top: top + size.touch + space.xs } : { bottom: bottom + size.touch + space.xl }]}
    >
      <View role="status" style={[styles.toast, { backgroundColor: colors.operatorKey }]}>
        <View style={styles.message}>
          <Text variant="item" color="onOperator" maxFontSizeMultiplier={1.3}>
            {message}
          </Text>
        </View>
        {action && (
          <Button
            kind="primary"
            label={action.label}
            onPress={() => {
              onDone();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: size.dialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.lg,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.sm, pointerEvents: 'none' },
});
