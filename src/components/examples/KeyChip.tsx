import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tap } from '../../content/replay';
import { keyFor } from '../../engine/keys/keys';
import type { Locale } from '../../engine/settings';
import { keyName, menuLabel } from '../../i18n/keys';
import { exampleStrings } from '../../i18n/screens/examples';
import { CalculatorKey } from '../calculator/keys/CalculatorKey';
import { fonts, Icon, KeyCap, radius, size, space, Text, useLocale, useTheme } from '../ui';

const CHARACTER_WIDTH = 10;
const WIDEST_TEXT = 290;
/** Longer text is set smaller, so that two lines of it are as high as a key. */
const LONGEST_LINE = 26;

const widthFor = (label: string): number => Math.max(size.touch, label.length * CHARACTER_WIDTH + space.lg);

/** The word on a control that is no key of the keypad. */
function controlLabel({ keyId, state }: Tap, locale: Locale): string | undefined {
  const { action, label } = keyFor(keyId);
  if (action.type === 'menus') return exampleStrings[locale].menu;
  if (action.type === 'menu') return menuLabel(action.id, locale);
  if (action.type === 'angle') return state.settings.angle.toUpperCase();
  if (action.type === 'tape') return exampleStrings[locale].tape(label);
  return action.type === 'row' ? `→ ${label}` : undefined;
}

export const chipName = (tap: Tap, locale: Locale): string =>
  tap.text === undefined
    ? (controlLabel(tap, locale) ?? keyName(tap.keyId, locale))
    : exampleStrings[locale].type(tap.text);

/** A tap, drawn as the key that takes it. */
export const KeyChip = memo(function KeyChip({ tap }: { tap: Tap }): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  if (tap.text !== undefined) {
    return (
      <View style={[styles.typed, { borderColor: colors.line }]}>
        <Icon icon={Keyboard} color="dim" size={size.smallIcon} />
        <Text
          variant={tap.text.length > LONGEST_LINE ? 'caption' : 'mono'}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {tap.text}
        </Text>
      </View>
    );
  }
  if (tap.keyId === 'next') return <KeyCap label="" icon={ChevronRight} tone="outline" style={styles.square} />;
  const label = controlLabel(tap, locale);
  const width = widthFor(label ?? keyFor(tap.keyId).label);
  if (label === undefined) return <CalculatorKey id={tap.keyId} width={width} height={size.touch} />;
  return <KeyCap label={label} tone="outline" width={width} style={[styles.square, { width }]} />;
});

const styles = StyleSheet.create({
  square: { width: size.touch, height: size.touch },
  typed: {
    minHeight: size.touch,
    maxWidth: WIDEST_TEXT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  text: { flexShrink: 1, fontFamily: fonts.mono },
});
