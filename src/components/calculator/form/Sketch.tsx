import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../ui';
import type { SketchPaths } from './sketches';

/** The job in outline, with the input that is being typed marked in red. */
export function Sketch({ paths, focus, width }: { paths: SketchPaths; focus: number; width: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={(width * 100) / 120} viewBox="0 0 120 100">
      <G fill="none" stroke={colors.dim} strokeLinecap="round" strokeLinejoin="round">
        <Path d={paths.solid} fill={colors.highlight} stroke={colors.ink} />
        {paths.guides && <Path d={paths.guides} strokeDasharray="2 3" />}
        <Path d={paths.inputs.join('')} />
        <Path d={paths.inputs[focus]} stroke={colors.mark} strokeWidth={2.5} />
      </G>
    </Svg>
  );
}
