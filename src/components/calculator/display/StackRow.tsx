import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Settings } from '../../../engine/settings';
import { isQuantity, type Value } from '../../../engine/value';
import { buildLabel, spokenValue } from '../../../i18n/values';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { FittedText, Icon, size, space, Touchable, typography, useStrings, widthInEms } from '../../ui';
import { useControls } from '../controls';
import { ValueText } from './ValueText';

const SMALL_TYPE = 0.9;

interface SmallTextProps {
  text: string;
  variant: 'tag' | 'caption';
  width: number;
  scale: number;
}

const SmallText = memo(function SmallText({ scale, ...text }: SmallTextProps): ReactElement {
  return (
    <FittedText {...text} color="dim" scale={scale * SMALL_TYPE} maxFontSizeMultiplier={1} minimumFontScale={0.9} />
  );
});

export interface StackRowProps {
  level: number;
  value: Value | undefined;
  settings: Settings;
  width: number;
  minHeight: number;
  scale: number;
}

export const StackRow = memo(function StackRow(props: StackRowProps): ReactElement {
  const { level, value, settings, width, minHeight, scale } = props;
  const controls = useControls();
  const strings = useStrings(calculatorStrings);
  const edit = (): void => controls?.editLevel(level);

  const isTop = level === 1;
  const label = value?.label ? buildLabel(value.label, settings.locale) : '';
  const isMarks = label !== '' && value?.kind === 'list';
  const smallWidth = (text: string): number =>
    Math.ceil(widthInEms(text) * typography.caption.fontSize * scale * SMALL_TYPE);
  const levelWidth = smallWidth(String(level));
  const labelWidth = Math.min(smallWidth(label), width * 0.34);
  const taken = levelWidth + (label ? labelWidth + space.sm : 0) + (isMarks ? size.smallIcon : 0);

  return (
    <Touchable
      onPress={value && controls && (() => controls.openLevel(level))}
      onLongPress={edit}
      aria-label={value && controls && `${strings.level(level)}: ${spokenValue(value, settings)}`}
      accessibilityActions={[{ name: 'hold', label: value && isQuantity(value) ? strings.edit : strings.open }]}
      onAccessibilityAction={edit}
      style={[styles.row, { minHeight }]}
    >
      <SmallText scale={scale} text={String(level)} variant={isTop ? 'tag' : 'caption'} width={levelWidth} />
      {label !== '' && <SmallText scale={scale} text={label} variant="caption" width={labelWidth} />}
      <View testID={controls && `stack-${level}`} style={styles.value}>
        {value && (
          <ValueText
            value={value}
            settings={settings}
            strong={isTop}
            width={width - 2 * space.md - space.sm - taken}
            scale={scale}
          />
        )}
        {isMarks && <Icon icon={ChevronRight} color="dim" size={size.smallIcon} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
  },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
