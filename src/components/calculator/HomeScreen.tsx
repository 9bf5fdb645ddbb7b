import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCalculator, selectPrimeKeys, selectUnitOrders } from '../../store/selectors';
import { CalculatorView } from './CalculatorView';
import type { Layout } from './layout';
import { LiveCalculator } from './LiveCalculator';
import { useLayout } from './useLayout';
import { useStatus } from './useStatus';

function StoredCalculator({ layout }: { layout: Layout }): ReactElement {
  return (
    <CalculatorView
      state={useAppSelector(selectCalculator)}
      status={useStatus()}
      primeKeys={useAppSelector(selectPrimeKeys)}
      unitOrders={useAppSelector(selectUnitOrders)}
      layout={layout}
    />
  );
}

export function HomeScreen(): ReactElement {
  const layout = useLayout();
  return (
    <LiveCalculator avoidsKeyboard={layout.sideBySide}>
      <StoredCalculator layout={layout} />
    </LiveCalculator>
  );
}
