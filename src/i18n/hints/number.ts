import type { NumberHint } from '../../engine/numbers/hints';
import { defineStrings, type HintWording } from '../strings';

export const numberHints = defineStrings<HintWording<NumberHint>>({}, {});
