import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText, radius, size, space, Touchable, useTheme, type ColorName } from '../ui';
import { KeyRing } from './Ring';

const WIDTH = size.touch - space.sm;

interface SettingChipProps {
  label: string;
  name: string;
  color: ColorName;
  onPress: (() => void) | undefined;
  /** The key that a picture would ring it for. */
  keyId: string;
}

/** A small outline that shows a setting and changes it. */
export const SettingChip = memo(function SettingChip(props: SettingChipProps): ReactElement {
  const { label, name, color, onPress, keyId } = props;
  const { colors } = useTheme();
  return (
    <Touchable aria-label={name} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { borderColor: colors[color] }]}>
        <FittedText text={label} variant="tag" color={color} width={WIDTH} scale={0.9} maxFontSizeMultiplier={1.1} />
        <KeyRing id={keyId} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
  chip: {
    width: WIDTH,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
});
