import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Settings } from '../../../engine/settings';
import { isQuantity, type Value } from '../../../engine/value';
import { Typeset } from '../../typeset/Typeset';
import { FittedText, space, typography } from '../../ui';
import { shownText } from '../../../i18n/values';

const LONGEST_TYPESET = 240;
const CHARACTER_WIDTH = 9;
const STRONG_FORMULA = 1.15;

interface ValueTextProps {
  value: Value;
  settings: Settings;
  /** As level 1 is drawn. */
  strong?: boolean;
  width: number;
  scale: number;
}

/** Any object, set right in a few lines at most. Algebraics, alone or in a list, are typeset. */
export function ValueText({ value, settings, strong = false, width, scale }: ValueTextProps): ReactElement {
  const items = value.kind === 'list' ? value.items : [value];
  const formulas = items.length > 0 && items.every((item) => item.kind === 'algebraic') ? items : null;

  if (formulas && !shownText(value, settings, LONGEST_TYPESET).includes('…')) {
    const formulaScale = scale * (strong ? STRONG_FORMULA : 1);
    const brace = (text: string): ReactElement | false =>
      value.kind === 'list' && (
        <FittedText text={text} variant={strong ? 'title' : 'value'} width={width} scale={formulaScale} />
      );
    return (
      <View style={[styles.formulas, { width }]}>
        {formulas.map(({ expr }, index) => (
          <View key={index} style={styles.formula}>
            {index === 0 && brace('{')}
            <Typeset
              expr={expr}
              size={typography.value.fontSize * formulaScale}
              strong={strong}
              align="right"
              settings={settings}
            />
            {index === formulas.length - 1 && brace('}')}
          </View>
        ))}
      </View>
    );
  }

  const length = Math.floor(((strong ? 3 : 2) * width) / (CHARACTER_WIDTH * scale));
  const proportional = strong ? 'result' : 'value';
  const variant = value.kind === 'program' ? 'mono' : proportional;
  return (
    <FittedText
      text={shownText(value, settings, length)}
      variant={variant}
      align="right"
      width={width}
      scale={scale}
      minimumFontScale={(isQuantity(value) && !strong ? 12 : 15) / typography[variant].fontSize}
      maxFontSizeMultiplier={1.5}
    />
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
