import { useState } from 'react';
import { EQ } from '../../engine/plot/equation';
import { sourceOf } from '../../engine/rpl/source';
import { findVariable } from '../../engine/rpl/variables';
import type { AngleMode } from '../../engine/settings';
import type { PlotSetup } from '../../engine/state';
import type { Value } from '../../engine/value';
import { changePlot, changeSettings, submit } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCalculator } from '../../store/selectors';
import { requestOf, type GraphSpec, type PlotRequest } from './request';

export interface PlotChange {
  readonly equation?: Value;
  readonly ranges?: Partial<PlotSetup>;
  readonly angle?: AngleMode;
}

/** What the Plot screen shows: the person's own plot, whose changes are kept, or a spec's, whose changes are not. */
export function usePlotRequest(spec: GraphSpec | undefined): [PlotRequest, (change: PlotChange) => void] {
  const dispatch = useAppDispatch();
  const calculator = useAppSelector(selectCalculator);
  const [request, setRequest] = useState<PlotRequest>(() =>
    spec ? requestOf(spec) : { equation: findVariable(calculator.variables, EQ)?.value, memory: calculator },
  );

  function change({ equation, ranges, angle }: PlotChange): void {
    setRequest(({ equation: previous, memory }) => ({
      equation: equation ?? previous,
      memory: {
        ...memory,
        plot: { ...memory.plot, ...ranges },
        settings: angle ? { ...memory.settings, angle } : memory.settings,
      },
    }));
    if (spec) return;
    if (equation) void dispatch(submit({ rpl: `${sourceOf(equation)} STEQ` }));
    if (ranges) dispatch(changePlot(ranges));
    if (angle) dispatch(changeSettings({ angle }));
  }

  return [request, change];
}
