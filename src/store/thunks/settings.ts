import type { Settings } from '../../engine/settings';
import type { PlotSetup } from '../../engine/state';
import { adjusted } from '../events';
import { commitOf, type AppThunk } from './thunk';

export const changeSettings =
  (changes: Partial<Settings>): AppThunk =>
  (dispatch, getState) => {
    const { calculator } = getState();
    dispatch(adjusted(commitOf(getState(), { ...calculator, settings: { ...calculator.settings, ...changes } })));
  };

export const changePlot =
  (changes: Partial<PlotSetup>): AppThunk =>
  (dispatch, getState) => {
    const { calculator } = getState();
    dispatch(adjusted(commitOf(getState(), { ...calculator, plot: { ...calculator.plot, ...changes } })));
  };
