import type { PlotHint } from '../../engine/plot/hints';
import { defineStrings, type HintWording } from '../strings';

export const plotHints = defineStrings<HintWording<PlotHint>>({}, {});
