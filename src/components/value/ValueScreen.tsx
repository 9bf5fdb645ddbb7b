import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { displayOf } from '../../engine/display';
import { textInFull } from '../../engine/keys/draft';
import { fromEnd } from '../../engine/paged';
import { sourceOf } from '../../engine/rpl/source';
import { isQuantity } from '../../engine/value';
import { calculatorStrings } from '../../i18n/screens/calculator';
import { valueStrings } from '../../i18n/screens/value';
import { buildLabel, markText } from '../../i18n/values';
import { useAppSelector } from '../../store/hooks';
import { selectSettings, selectStack } from '../../store/selectors';
import type { ScreenProps } from '../navigation/routes';
import { Typeset } from '../typeset/Typeset';
import { Button, Card, CopyButton, FittedText, Screen, Text, typography, useStrings } from '../ui';
import { ListScreen } from './ListScreen';

/** One stack level, whole and large. */
export function ValueScreen({ route, navigation }: ScreenProps<'Value'>): ReactElement {
  const { level } = route.params;
  const settings = useAppSelector(selectSettings);
  const value = fromEnd(useAppSelector(selectStack), level);
  const calculatorWords = useStrings(calculatorStrings);
  const strings = useStrings(valueStrings);
  const title = value?.label ? buildLabel(value.label, settings.locale) : calculatorWords.level(level);

  if (!value) return <Screen title={title}>{null}</Screen>;
  if (value.kind === 'list') return <ListScreen title={title} list={value} settings={settings} />;

  const source = sourceOf(value);
  const shown = isQuantity(value) ? (value.label ? markText : displayOf)(value, settings) : undefined;
  const edit = (): void => navigation.replace('ConstructionKeyboard', { level });
  return (
    <Screen
      title={title}
      actions={<CopyButton text={settings.mode === 'ft' && shown ? shown : source} />}
      footer={isQuantity(value) && <Button kind="primary" icon={Pencil} label={calculatorWords.edit} onPress={edit} />}
    >
      {shown !== undefined && (
        <Card>
          <FittedText selectable text={shown} variant="result" align="center" scale={1.75} minimumFontScale={0.45} />
        </Card>
      )}
      {value.kind === 'algebraic' && (
        <Card>
          <Typeset expr={value.expr} size={typography.digit.fontSize} settings={settings} />
        </Card>
      )}
      <Card title={isQuantity(value) ? strings.allDigits : strings.source}>
        <Text selectable variant="mono">
          {isQuantity(value) && settings.mode === 'ft' ? textInFull(value) : source}
        </Text>
      </Card>
    </Screen>
  );
}
