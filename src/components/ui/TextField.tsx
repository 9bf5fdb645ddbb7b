import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { figures, radius, size, space, typography, useTheme } from './theme';

/** Stops the system from capitalising, correcting or respacing what is typed. */
export const LITERAL_INPUT = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const satisfies TextInputProps;

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  hideLabel?: boolean;
  error?: string | null;
  /** For RPL source: a monospace, and a keyboard that keeps quotes straight. */
  mono?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, error, mono, containerStyle, style, onFocus, onBlur, ...rest } = props;
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = typography[mono ? 'mono' : 'body'];
  const restingBorder = focused ? colors.ink : colors.line;
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <Text aria-hidden variant="label" color="dim">
          {label}
        </Text>
      )}
      <TextInput
        {...LITERAL_INPUT}
        aria-label={label}
        keyboardType={mono ? 'ascii-capable' : 'default'}
        placeholderTextColor={colors.dim}
        textAlignVertical={rest.multiline ? 'top' : 'center'}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          figures,
          { fontFamily, fontSize, color: colors.ink, backgroundColor: colors.panel },
          { borderColor: error ? colors.mark : restingBorder },
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="caption" color="mark">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
