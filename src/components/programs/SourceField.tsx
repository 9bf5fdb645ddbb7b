import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text as Run, View, type TextInput, type TextInputProps } from 'react-native';
import type { Span } from '../../engine/errors';
import { radius, space, Text, TextField, typography, useTheme } from '../ui';

const LEAST_LINES = 7;

interface SourceFieldProps extends TextInputProps {
  label: string;
  value: string;
  fault?: Span;
  ref: Ref<TextInput>;
}

/** A field for RPL. An unseen copy of its text lies beneath it, gives it its height, and carries the fault's mark. */
export function SourceField({ fault, ...field }: SourceFieldProps): ReactElement {
  const { colors } = useTheme();
  const { label, value } = field;
  const { start, end } = fault ?? { start: 0, end: 0 };
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="dim">
        {label}
      </Text>
      <View style={[styles.sheet, { backgroundColor: colors.panel }]}>
        <Text aria-hidden variant="mono" textBreakStrategy="simple" color="unseen" style={styles.copy}>
          {value.slice(0, start)}
          <Run
            testID="source-fault"
            style={[styles.fault, { backgroundColor: colors.highlight, textDecorationColor: colors.mark }]}
          >
            {value.slice(start, end)}
          </Run>
          {value.slice(end)}
          {'\n '}
        </Text>
        <TextField
          {...field}
          mono
          multiline
          hideLabel
          scrollEnabled={false}
          containerStyle={StyleSheet.absoluteFill}
          style={[styles.input, fault && { borderColor: colors.mark }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: space.xs },
  sheet: { flexGrow: 1, borderRadius: radius.md },
  copy: {
    minHeight: LEAST_LINES * typography.mono.lineHeight,
    margin: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  fault: { textDecorationLine: 'underline' },
  input: { flex: 1, lineHeight: typography.mono.lineHeight, backgroundColor: 'transparent' },
});
