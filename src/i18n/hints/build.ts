import type { BuildHint } from '../../engine/commands/build/hints';
import { defineStrings, type HintWording } from '../strings';

export const buildHints = defineStrings<HintWording<BuildHint>>({}, {});
