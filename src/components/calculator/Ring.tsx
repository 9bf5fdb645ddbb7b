import { createContext, useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radius, useTheme } from '../ui';

const STROKE = 3.5;

/** The id of the key that a picture points out. */
export const RingedKeyContext = createContext<string | undefined>(undefined);

/** A ring round its parent, or just inside a parent that has no gap around it. */
export function Ring({ inside = false }: { inside?: boolean }): ReactElement {
  const { colors } = useTheme();
  const [box, setBox] = useState<LayoutRectangle>();
  return (
    <View
      style={[styles.ring, { inset: inside ? 0 : -STROKE }]}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      {box && box.width > STROKE && (
        <Svg width={box.width} height={box.height}>
          <Rect
            x={STROKE / 2}
            y={STROKE / 2}
            width={box.width - STROKE}
            height={box.height - STROKE}
            rx={inside ? radius.sm : radius.md + STROKE / 2}
            fill="none"
            stroke={colors.mark}
            strokeWidth={STROKE}
          />
        </Svg>
      )}
    </View>
  );
}

export function KeyRing({ id, inside }: { id: string; inside?: boolean }): ReactElement | null {
  return useContext(RingedKeyContext) === id ? <Ring inside={inside} /> : null;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none' },
});
