import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { callExpr, isCall, nameExpr, type Expr } from '../../../engine/expr';
import { sourceOf } from '../../../engine/rpl/source';
import type { Settings } from '../../../engine/settings';
import type { Value } from '../../../engine/value';
import { Typeset } from '../../typeset/Typeset';
import { FittedText, space, typography } from '../../ui';

const LONGEST_SOURCE = 240;
const FIRST_TERMS = 5;
const STRONG_SCALE = 1.15;

const isShort = (value: Value): boolean => sourceOf(value).length <= LONGEST_SOURCE;

/** What a row typesets for an object, if anything: an algebraic, the start of a long sum, or a list of algebraics. */
export function formulasOf(value: Value): Expr[] {
  if (value.kind === 'list') {
    const { items } = value;
    return items.every((item) => item.kind === 'algebraic') && isShort(value) ? items.map(({ expr }) => expr) : [];
  }
  if (value.kind !== 'algebraic') return [];
  if (isShort(value)) return [value.expr];
  if (!isCall(value.expr, '+')) return [];
  const start = callExpr('+', [...value.expr.args.slice(0, FIRST_TERMS), nameExpr('…')]);
  return isShort({ kind: 'algebraic', expr: start }) ? [start] : [];
}

interface FormulasProps {
  formulas: readonly Expr[];
  inBraces: boolean;
  settings: Settings;
  strong: boolean;
  width: number;
  scale: number;
}

export function Formulas({ formulas, inBraces, settings, strong, width, ...props }: FormulasProps): ReactElement {
  const scale = props.scale * (strong ? STRONG_SCALE : 1);
  const brace = (text: string): ReactElement => (
    <FittedText text={text} variant={strong ? 'title' : 'value'} width={width} scale={scale} />
  );
  return (
    <View style={[styles.formulas, { width }]}>
      {formulas.map((expr, index) => (
        <View key={index} style={styles.formula}>
          {inBraces && index === 0 && brace('{')}
          <Typeset
            expr={expr}
            size={typography.value.fontSize * scale}
            strong={strong}
            align="right"
            settings={settings}
          />
          {inBraces && index === formulas.length - 1 && brace('}')}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  formulas: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.lg,
    paddingVertical: space.xs,
  },
  formula: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
