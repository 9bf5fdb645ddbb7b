import type { UnitHint } from '../../engine/units/hints';
import { defineStrings, type HintWording } from '../strings';

export const unitHints = defineStrings<HintWording<UnitHint>>({}, {});
