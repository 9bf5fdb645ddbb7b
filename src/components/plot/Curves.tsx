import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Curve, Plot } from '../../engine/plot/plot';
import { shareOf } from '../../engine/plot/range';
import type { Tick } from '../../engine/plot/ticks';
import type { Point } from '../../engine/plot/trace';
import { useTheme, type ColorName } from '../ui';
import type { Frame } from './frame';

const CURVE_WIDTH = 2.25;
/** Each curve differs from the others in its dashes too, for those who can't tell the colours apart. */
const COLORS: readonly ColorName[] = ['mark', 'ink', 'dim'];
const DASHES = [undefined, '9 6', '0.5 5', '12 5 0.5 5'];

/** In widths or heights of the graph. Android's path parser crashes on a number too large for a float. */
const FARTHEST = 100;

const near = (share: number): number => Math.max(-FARTHEST, Math.min(FARTHEST, share));

export function CurvePath({ path, index }: { path: string; index: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[COLORS[index % COLORS.length]]}
      strokeDasharray={DASHES[index % DASHES.length]}
      strokeWidth={CURVE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The grid and the curves on it. */
export function Curves({ plot, frame }: { plot: Plot; frame: Frame }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = frame.area;

  const placeOf = ({ x, y }: Point): string =>
    `${(near(shareOf(x, plot.xRange)) * width).toFixed(1)} ${((1 - near(shareOf(y, plot.yRange))) * height).toFixed(1)}`;
  // A stroke starts with a line to its own first point, so that a lone point shows as a dot.
  const pathOf = ({ strokes }: Curve): string =>
    strokes.map((stroke) => `M${placeOf(stroke[0])}L${stroke.map(placeOf).join(' ')}`).join('');
  const gridOf = (wanted: (tick: Tick) => boolean): string =>
    [
      ...frame.xTicks.filter(wanted).map(({ share }) => `M${share * width} 0V${height}`),
      ...frame.yTicks.filter(wanted).map(({ share }) => `M0 ${(1 - share) * height}H${width}`),
    ].join('');

  return (
    <Svg width={width} height={height}>
      <Path d={gridOf(({ label }) => label !== '0')} stroke={colors.line} />
      <Path d={gridOf(({ label }) => label === '0')} stroke={colors.dim} />
      {plot.curves.map((curve, index) => (
        <CurvePath key={index} path={pathOf(curve)} index={index} />
      ))}
    </Svg>
  );
}
