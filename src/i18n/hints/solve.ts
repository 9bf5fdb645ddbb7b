import type { SolveHint } from '../../engine/cas/solve/hints';
import { defineStrings, type HintWording } from '../strings';

export const solveHints = defineStrings<HintWording<SolveHint>>({}, {});
