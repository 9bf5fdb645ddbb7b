import type { AlgebraHint } from '../../engine/cas/hints';
import { defineStrings, type HintWording } from '../strings';

export const algebraHints = defineStrings<HintWording<AlgebraHint>>({}, {});
