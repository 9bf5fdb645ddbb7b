import type { BuildCommand } from './declare';
import { SPACING, SPLIT, STAIRS } from './layout';
import { HIP, JACKS, PITCH, RAFTER, RAKE, RISE, ROOF, RUN } from './roofs';
import { ARC, CIRCLE, CROWN, DIAG, LEG, MITER, OFFSET, TAPE } from './shapes';
import { BAGS, BDFT, SHEETS, STUDS, WASTE } from './takeoffs';

export const BUILD_COMMANDS: readonly BuildCommand[] = [
  DIAG,
  PITCH,
  RAFTER,
  HIP,
  STAIRS,
  RISE,
  RUN,
  LEG,
  JACKS,
  RAKE,
  SPLIT,
  SPACING,
  MITER,
  CROWN,
  TAPE,
  ARC,
  CIRCLE,
  OFFSET,
  ROOF,
  WASTE,
  STUDS,
  SHEETS,
  BDFT,
  BAGS,
];
