import type { KeyHint } from '../../engine/keys/hints';
import { defineStrings, type HintWording } from '../strings';

export const keyHints = defineStrings<HintWording<KeyHint>>({}, {});
