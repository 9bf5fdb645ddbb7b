import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { commonStrings } from '../../../i18n/screens/common';
import { Button, size, space, Text, useStrings, useTheme } from '../../ui';
import { useKeyPress } from '../controls';

/** A shorter run would only make the line flash. */
const NOTICEABLE_MS = 200;

/** Covers the entry line while a program runs. */
export function Running(): ReactElement | null {
  const { colors } = useTheme();
  const { running } = useStrings(calculatorStrings);
  const strings = useStrings(commonStrings);
  const cancel = useKeyPress('cancel');
  const [noticeable, setNoticeable] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setNoticeable(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!noticeable) return null;
  return (
    <View style={[styles.cover, { backgroundColor: colors.panel }]}>
      <ActivityIndicator aria-label={running} color={colors.dim} />
      <Text variant="caption" color="dim" maxFontSizeMultiplier={1.2} style={styles.text}>
        {running}
      </Text>
      <Button kind="danger" label={strings.cancel} onPress={cancel} hitSlop={space.xs} style={styles.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  text: { flex: 1 },
  cancel: { minHeight: size.touch - space.sm, paddingVertical: 0 },
});
