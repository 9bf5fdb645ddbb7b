import type { ReactElement } from 'react';
import { DENOMINATORS } from '../../engine/settings';
import { calculatorStrings } from '../../i18n/screens/calculator';
import { changeSettings } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { Segmented, useStrings } from '../ui';

const OPTIONS = DENOMINATORS.map((value) => ({ value, label: `1/${value}` }));

export function DenominatorChoice({ onChosen }: { onChosen?: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Segmented
      label={useStrings(calculatorStrings).denominator}
      options={OPTIONS}
      value={useAppSelector(selectSettings).fractionDenominator}
      onChange={(fractionDenominator) => {
        dispatch(changeSettings({ fractionDenominator }));
        onChosen?.();
      }}
    />
  );
}
