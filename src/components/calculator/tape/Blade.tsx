import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { fonts, useTheme, widthInEms } from '../../ui';

/** The blade is drawn 44 high, and scaled to its row. */
const HEIGHT = 44;
const INCH_WIDTH = 128;
const SIXTEENTHS = [24, 7, 10, 7, 14, 7, 10, 7, 19, 7, 10, 7, 14, 7, 10, 7];
const NUMERAL = { size: 14, baseline: 16 };

interface BladeProps {
  /** The place that is marked, in the middle. */
  inches: number;
  width: number;
  height: number;
}

export const Blade = memo(function Blade({ inches, width, height }: BladeProps): ReactElement {
  const { colors } = useTheme();
  const middle = (width * HEIGHT) / height / 2;
  const reach = Math.ceil(middle / INCH_WIDTH);
  // A tape has no negative side, so a negative length is marked at its size.
  const marked = Math.abs(inches);
  const wholeInches = Array.from({ length: 2 * reach + 2 }, (_, index) => Math.floor(marked) - reach + index)
    .filter((inch) => inch >= 0)
    .map((inch) => ({ inch, x: middle + (inch - marked) * INCH_WIDTH }));
  // Half of 296 at the edge would read as 29.
  const numerals = wholeInches.filter(
    ({ inch, x }) => Math.abs(x - middle) + (widthInEms(String(inch)) * NUMERAL.size) / 2 < middle,
  );
  const ticks = (lengths: readonly number[]): string =>
    wholeInches
      .flatMap(({ x }) =>
        lengths.map((length, step) => `M${x + (step * INCH_WIDTH) / lengths.length} ${HEIGHT}v-${length}`),
      )
      .join('');

  return (
    <Svg width={width} height={height} viewBox={`0 0 ${2 * middle} ${HEIGHT}`}>
      <Path d={ticks(SIXTEENTHS)} stroke={colors.onTape} />
      <Path d={ticks(SIXTEENTHS.slice(0, 1))} stroke={colors.onTape} strokeWidth={2} />
      {numerals.map(({ inch, x }, place) => (
        <Text
          key={place}
          x={x}
          y={NUMERAL.baseline}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={NUMERAL.size}
          fill={colors.onTape}
        >
          {String(inch)}
        </Text>
      ))}
      <Path d={`M${middle - 7} 19h14l-5.8 8v17h-2.4v-17z`} fill={colors.tapeMark} />
    </Svg>
  );
});
