import type { RplHint } from '../../engine/rpl/hints';
import { defineStrings, type HintWording } from '../strings';

export const rplHints = defineStrings<HintWording<RplHint>>({}, {});
