import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Value } from '../../engine/value';
import { shownText } from '../../i18n/values';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { fonts, Text } from '../ui';

const ROW_LENGTH = 56;

/** The start of an object's source, in about `length` characters. */
export function SourcePreview({ value, length = ROW_LENGTH }: { value: Value; length?: number }): ReactElement {
  return (
    <Text variant="caption" color="dim" style={styles.source}>
      {shownText(value, useAppSelector(selectSettings), length)}
    </Text>
  );
}

const styles = StyleSheet.create({
  source: { fontFamily: fonts.mono },
});
