import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '../../../engine/errors';
import { Chip, space, useTheme } from '../../ui';
import { useControls } from '../controls';

/** Each way to take ambiguous input, as one tap. */
export function Readings({
  problem: { readings, command },
  height,
}: {
  problem: Problem;
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  const controls = useControls();
  return (
    <View testID="readings" style={[styles.row, { minHeight: height, backgroundColor: colors.tape }]}>
      {readings?.map((reading) => (
        <Chip key={reading.label} label={reading.label} onPress={() => controls?.send({ reading, command })} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
  },
});
