import { useMemo, type ReactElement } from 'react';
import { shownQuantity } from '../../engine/keys/preview';
import { valueText } from '../../i18n/narration/values';
import { memoryStrings } from '../../i18n/screens/memory';
import { useAppSelector } from '../../store/hooks';
import { selectCalculator } from '../../store/selectors';
import { Card, FittedText, RowGroup, Screen, Text, useStrings } from '../ui';
import { SlotRow } from './SlotRow';

export function MemoryScreen(): ReactElement {
  const strings = useStrings(memoryStrings);
  const calculator = useAppSelector(selectCalculator);
  const top = useMemo(() => shownQuantity(calculator), [calculator]);
  const { slots, settings } = calculator;
  return (
    <Screen title={strings.title}>
      <Card title={strings.toStore}>
        {top ? <FittedText variant="result" text={valueText(top, settings)} /> : <Text>{strings.nothingToStore}</Text>}
      </Card>
      <Text variant="caption" color="dim" align="center">
        {strings.howToRecall}
      </Text>
      <RowGroup>
        {slots.map((held, place) => (
          <SlotRow key={place} index={place + 1} held={held} top={top} />
        ))}
      </RowGroup>
    </Screen>
  );
}
