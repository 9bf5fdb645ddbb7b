import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';
import { fonts, useTheme } from '../ui';
import { labelWidth, type Extent, type Frame } from './frame';

interface AxesProps {
  whole: Extent;
  frame: Frame;
  em: number;
  xName: string;
  yName: string;
}

/** The border of a graph, and the numbers and names around it. */
export function Axes({ whole, frame, em, xName, yName }: AxesProps): ReactElement {
  const { colors } = useTheme();
  const { left, top, width, height } = frame.area;
  const number = { fill: colors.dim, fontFamily: fonts.regular, fontSize: em };
  const name = { fill: colors.ink, fontFamily: fonts.italic, fontSize: em };
  const keptInside = (x: number, half: number): number => Math.max(half, Math.min(whole.width - half, x));

  return (
    <Svg width={whole.width} height={whole.height} style={StyleSheet.absoluteFill}>
      <Rect x={left} y={top} width={width} height={height} fill="none" stroke={colors.line} />
      {frame.xTicks.map(({ share, label }) => (
        <Text
          key={label}
          {...number}
          x={keptInside(left + share * width, labelWidth(label, em) / 2)}
          y={top + height + 1.3 * em}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
      {frame.yTicks.map(({ share, label }) => (
        <Text key={label} {...number} x={left - 0.4 * em} y={top + (1 - share) * height + 0.35 * em} textAnchor="end">
          {label}
        </Text>
      ))}
      <Text {...name} x={left + width / 2} y={whole.height - 0.3 * em} textAnchor="middle">
        {xName}
      </Text>
      <Text {...name} x={left} y={top - 0.7 * em}>
        {yName}
      </Text>
    </Svg>
  );
}
