import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tapsOf, type FormBlock, type KeysBlock, type LinesBlock, type Modes } from '../../content/manual/chapter';
import { inputsOf } from '../../engine/keys/formInputs';
import type { Locale } from '../../engine/settings';
import { manualStrings } from '../../i18n/screens/manual';
import { buildLabel } from '../../i18n/values';
import { chipName, KeyChip } from '../examples/KeyChip';
import { Card, Divider, Prose, space, Text, useLocale, useTheme } from '../ui';
import { ResultView } from './ResultView';

const modesTitle = ({ mode = 'ft', angle }: Modes, locale: Locale): string =>
  manualStrings[locale].inMode((angle ? `${mode} · ${angle}` : mode).toUpperCase());

/** A sum worked on the keypad. */
export function KeysCard({ block }: { block: KeysBlock }): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const taps = useMemo(() => tapsOf(block, locale), [block, locale]);
  return (
    <Card testID="sum" title={block.mode && modesTitle(block, locale)} style={styles.card}>
      <Prose variant="item" text={block.caption} />
      <View
        accessible
        role="img"
        aria-label={taps.map((tap) => chipName(tap, locale)).join(', ')}
        style={[styles.keys, { backgroundColor: colors.background }]}
      >
        {taps.map((tap, index) => (
          <KeyChip key={index} tap={tap} />
        ))}
      </View>
      <ResultView result={block} />
    </Card>
  );
}

/** Sums that are typed, a line each. */
export function LinesCard({ block }: { block: LinesBlock }): ReactElement {
  return (
    <Card title={modesTitle(block, useLocale())} style={styles.card}>
      {block.lines.map((sum, index) => (
        <Fragment key={sum.line}>
          {index > 0 && <Divider />}
          <View testID="sum" style={styles.sum}>
            {sum.caption !== undefined && <Prose variant="caption" color="dim" text={sum.caption} />}
            <Text selectable variant="mono">
              {sum.line}
            </Text>
            <ResultView result={sum} />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

/** A BUILD command's form, filled in. */
export function FormCard({ block }: { block: FormBlock }): ReactElement {
  const locale = useLocale();
  return (
    <Card testID="sum" title={block.command} style={styles.card}>
      {block.caption !== undefined && <Prose variant="item" text={block.caption} />}
      <View style={styles.sum}>
        {inputsOf(block.command, []).map(({ name }, index) => (
          <View key={name} style={styles.field}>
            <Text variant="caption" color="dim">
              {buildLabel(name, locale)}
            </Text>
            <Text>{block.inputs[index]}</Text>
          </View>
        ))}
      </View>
      <Divider />
      <ResultView result={block} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginHorizontal: -space.md, padding: space.md },
  field: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  sum: { gap: space.xs },
});
