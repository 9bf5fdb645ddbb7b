import type { ReactElement } from 'react';
import type { Settings } from '../../../engine/settings';
import { isQuantity, type Value } from '../../../engine/value';
import { shownText } from '../../../i18n/values';
import { FittedText, typography } from '../../ui';
import { Formulas, formulasOf } from './Formulas';

const CHARACTER_WIDTH = 9;

interface ValueTextProps {
  value: Value;
  settings: Settings;
  /** As level 1 is drawn. */
  strong?: boolean;
  width: number;
  scale: number;
}

/** Any object, set right in a few lines at most. */
export function ValueText({ value, strong = false, ...props }: ValueTextProps): ReactElement {
  const { settings, width, scale } = props;
  const formulas = formulasOf(value);
  if (formulas.length > 0)
    return <Formulas {...props} formulas={formulas} inBraces={value.kind === 'list'} strong={strong} />;

  const length = Math.floor(((strong ? 3 : 2) * width) / (CHARACTER_WIDTH * scale));
  const proportional = strong ? 'result' : 'value';
  const variant = value.kind === 'program' ? 'mono' : proportional;
  const smallest = typography[isQuantity(value) && !strong ? 'tag' : 'mono'];
  return (
    <FittedText
      text={shownText(value, settings, length)}
      variant={variant}
      align="right"
      width={width}
      scale={scale}
      minimumFontScale={smallest.fontSize / typography[variant].fontSize}
      maxFontSizeMultiplier={1.5}
    />
  );
}
