import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { equationsOf, type Example } from '../../content/examples/example';
import { parseExpr } from '../../engine/rpl/parseAlgebraic';
import { exampleStrings } from '../../i18n/screens/examples';
import { Typeset } from '../typeset/Typeset';
import { Card, CopyButton, fonts, space, Text, typography, useLocale } from '../ui';

const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';

const withSubscript = (sym: string): string => sym.replace(/\d(?=\d*$)/g, (digit) => SUBSCRIPTS[Number(digit)]);

interface PartProps {
  title: string;
  copyLabel: string;
  text: string;
  /** Drawn in place of the text. */
  children?: ReactNode;
}

function Part({ title, copyLabel, text, children }: PartProps): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color="dim" style={styles.fill}>
          {title}
        </Text>
        <CopyButton text={text} label={copyLabel} />
      </View>
      <View style={styles.lines}>{children ?? <Text variant="mono">{text}</Text>}</View>
    </View>
  );
}

export const FormulaCard = memo(function FormulaCard({ example }: { example: Example }): ReactElement {
  const locale = useLocale();
  const strings = exampleStrings[locale];
  const { equation, rplLine, programName, programSource, symbols } = example;
  const equations = useMemo(() => equationsOf(example).map((text) => parseExpr(text)), [example]);
  return (
    <Card style={styles.card}>
      <Part title={strings.equation} copyLabel={strings.copyEquation} text={equation}>
        {equations.map((expr, index) => (
          <Typeset key={index} expr={expr} size={typography.digit.fontSize} />
        ))}
      </Part>
      <Part title={strings.rplLine} copyLabel={strings.copyRplLine} text={rplLine} />
      <Part title={strings.program(programName)} copyLabel={strings.copyProgram} text={programSource} />
      <Part
        title={strings.symbols}
        copyLabel={strings.copySymbols}
        text={symbols.map(({ sym, meaning }) => `${sym}: ${meaning[locale]}`).join('\n')}
      >
        {symbols.map(({ sym, meaning }) => (
          <View key={sym} style={styles.symbol}>
            <Text color="mark" style={styles.letter}>
              {withSubscript(sym)}
            </Text>
            <Text style={styles.fill}>{meaning[locale]}</Text>
          </View>
        ))}
      </Part>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  lines: { gap: space.sm },
  symbol: { flexDirection: 'row', gap: space.sm },
  letter: { minWidth: space.xl + space.xs, fontFamily: fonts.boldItalic },
});
