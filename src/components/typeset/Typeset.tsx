import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import type { Expr } from '../../engine/expr';
import { DEFAULT_SETTINGS, type Settings } from '../../engine/settings';
import { fonts, useLocale, useTheme } from '../ui';
import type { Alignment } from './boxes';
import { layOut } from './layout';
import { notationOf } from './notation';
import { spokenFormula } from './spoken';

const LARGEST_FONT_SCALE = 1.5;
/** It shrinks this far to stay on one line. */
const LEAST_SHRINK = 0.8;
const ALIGN_ITEMS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface TypesetProps {
  expr: Expr;
  /** The font size. */
  size: number;
  strong?: boolean;
  /** Of the lines, where there are several. */
  align?: Alignment;
  /** For the display format of long decimals. */
  settings?: Settings;
}

/** An algebraic as it is written on paper. It is as wide as it needs to be, and wraps where its parent is narrower. */
export const Typeset = memo(function Typeset(props: TypesetProps): ReactElement {
  const { expr, strong = false, align = 'left', settings = DEFAULT_SETTINGS } = props;
  const { colors } = useTheme();
  const locale = useLocale();
  const window = useWindowDimensions();
  const size = props.size * Math.min(window.fontScale, LARGEST_FONT_SCALE);

  const row = useMemo(() => notationOf(expr, { ...settings, locale }), [expr, settings, locale]);
  const unbroken = useMemo(() => layOut(row, { size, strong }, Infinity, 'left'), [row, size, strong]);
  const wanted = Math.min(Math.ceil(unbroken.width), window.width);
  // Known only once the parent has given less than was wanted.
  const [granted, setGranted] = useState(Infinity);
  const room = Math.min(wanted, granted);
  const { width, height, ink } =
    room >= unbroken.width * LEAST_SHRINK ? unbroken : layOut(row, { size, strong }, room, align);
  const shrink = Math.min(1, room / width);
  const [upright, italic] = strong ? [fonts.bold, fonts.boldItalic] : [fonts.regular, fonts.italic];

  return (
    <View
      // A new view is measured even where its size is that of the last one.
      key={wanted}
      accessible
      role="img"
      aria-label={spokenFormula(row, locale)}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen has no width.
        if (layout.width > 0) setGranted(layout.width < wanted - 1 ? layout.width : Infinity);
      }}
      style={[styles.frame, { width: wanted, alignItems: ALIGN_ITEMS[align] }]}
    >
      <Svg width={width * shrink} height={height * shrink} viewBox={`0 0 ${width} ${height}`}>
        {ink.map(({ item, x, y }, index) =>
          'text' in item ? (
            <Text
              key={index}
              x={x}
              y={y}
              fill={colors.ink}
              fontFamily={item.italic ? italic : upright}
              fontSize={item.size}
            >
              {item.text}
            </Text>
          ) : (
            <Path
              key={index}
              d={item.path}
              transform={[1, 0, 0, 1, x, y]}
              fill="none"
              stroke={colors.ink}
              strokeWidth={item.thickness}
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', flexShrink: 1, pointerEvents: 'none' },
});
