import { useEffect, type ReactElement } from 'react';
import { vocabulary } from '../../engine/requests/lexer/vocabulary';
import { useAppSelector } from '../../store/hooks';
import { selectCalculator, selectPrimeKeys, selectUnitOrders } from '../../store/selectors';
import { CalculatorView } from './CalculatorView';
import type { Layout } from './layout';
import { LiveCalculator } from './LiveCalculator';
import { useLayout } from './useLayout';
import { useStatus } from './useStatus';

/** After the first frames, and before a thumb can arrive. */
const WARM_UP_DELAY_MS = 100;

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

  // Otherwise the first unit key would wait for the vocabulary to be built.
  useEffect(() => {
    const timer = setTimeout(vocabulary, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <LiveCalculator avoidsKeyboard={layout.sideBySide}>
      <StoredCalculator layout={layout} />
    </LiveCalculator>
  );
}
