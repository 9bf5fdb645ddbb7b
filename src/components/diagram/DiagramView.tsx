import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text, TSpan } from 'react-native-svg';
import { DIAGRAM_WIDTH, type Diagram } from '../../content/diagrams/diagram';
import { fonts, useLocale, useTheme } from '../ui';
import { drawingOf, LETTER_SIZE, SUBSCRIPT_DROP, SUBSCRIPT_SIZE } from './drawing';

export const DiagramView = memo(function DiagramView({ diagram }: { diagram: Diagram }): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const { paths, letters } = drawingOf(diagram);
  return (
    <View
      accessible
      role="img"
      aria-label={diagram.description[locale]}
      style={[styles.frame, { aspectRatio: DIAGRAM_WIDTH / diagram.height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${diagram.height}`}>
        {paths.map(({ d, fill, stroke, width, dashes, shift }, index) => (
          <Path
            key={index}
            d={d}
            transform={`translate(${shift.join(' ')})`}
            fill={fill ? colors[fill] : 'none'}
            stroke={stroke ? colors[stroke] : 'none'}
            strokeWidth={width}
            strokeDasharray={dashes}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ))}
        {letters.map(({ text, subscript, x, y }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            textAnchor="middle"
            fill={colors.mark}
            fontFamily={fonts.boldItalic}
            fontSize={LETTER_SIZE}
          >
            {text}
            <TSpan dy={SUBSCRIPT_DROP} fontSize={SUBSCRIPT_SIZE}>
              {subscript}
            </TSpan>
          </Text>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: DIAGRAM_WIDTH * 1.25, alignSelf: 'center' },
});
