import type { UnknownAction } from '@reduxjs/toolkit';
import { FRESH_STATE, type CalcState } from '../../engine/state';
import { isCommit } from '../events';
import { FRESH_RECORDS, type Records } from '../records';

// Slices that hold the engine's objects or long lists are plain reducers: Immer would walk and freeze them on each key.

export function calculatorReducer(state: CalcState = FRESH_STATE, action: UnknownAction): CalcState {
  return isCommit(action) ? action.payload.calculator : state;
}

export function recordsReducer(state: Records = FRESH_RECORDS, action: UnknownAction): Records {
  return isCommit(action) ? action.payload.records : state;
}
