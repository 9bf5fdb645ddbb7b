import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Problem } from '../../engine/errors';
import { doubleSource } from '../../engine/plot/ticks';
import type { Range } from '../../engine/state';
import { describeProblem } from '../../i18n/problems';
import { plotStrings } from '../../i18n/screens/plot';
import { space, Text, TextField, typography, useLocale, useStrings, useTheme } from '../ui';
import { labelWidth } from './frame';
import type { Draft } from './useDraft';

export type Ends = readonly [from: string, to: string];

const USUAL_END = '-10.25';

export const endsOf = (range: Range | null): Ends =>
  range ? [doubleSource(range[0]), doubleSource(range[1])] : ['', ''];

/** The fields share rows, so a `FieldError` under the row says what is wrong with one. */
export function PlotField({ faulty, ...rest }: ComponentProps<typeof TextField> & { faulty: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <TextField
      {...rest}
      returnKeyType="go"
      containerStyle={styles.field}
      style={[styles.input, faulty && { borderColor: colors.mark }]}
    />
  );
}

export function FieldError({ problem }: { problem?: Problem }): ReactElement | undefined {
  const locale = useLocale();
  return (
    problem && (
      <Text role="alert" variant="caption" color="mark">
        {describeProblem(problem, locale)}
      </Text>
    )
  );
}

interface RangeFieldsProps {
  axis: string;
  draft: Draft<Ends>;
  placeholder?: string;
  onSubmit: () => void;
}

/** It asks for the room that its numbers need, so that long ones get a row to themselves. */
export function RangeFields({ axis, draft, placeholder, onSubmit }: RangeFieldsProps): ReactElement {
  const strings = useStrings(plotStrings);
  const em = typography.body.fontSize * useWindowDimensions().fontScale;
  const [from, to] = draft.text;
  const textWidth = Math.max(...[from, to, USUAL_END].map((text) => labelWidth(text, em)));
  const shared = {
    placeholder,
    keyboardType: 'numbers-and-punctuation',
    faulty: draft.problem !== undefined,
    onSubmitEditing: onSubmit,
  } as const;
  return (
    <View style={[styles.range, { flexBasis: 2 * (textWidth + space.lg) + space.sm }]}>
      <PlotField {...shared} label={strings.from(axis)} value={from} onChangeText={(text) => draft.edit([text, to])} />
      <PlotField {...shared} label={strings.to(axis)} value={to} onChangeText={(text) => draft.edit([from, text])} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { paddingHorizontal: space.sm },
  range: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: space.sm },
});
