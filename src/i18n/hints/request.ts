import type { RequestHint } from '../../engine/requests/hints';
import { defineStrings, type HintWording } from '../strings';

export const requestHints = defineStrings<HintWording<RequestHint>>({}, {});
