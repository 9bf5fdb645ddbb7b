import concrete from './construction/concrete.json';
import earthwork from './construction/earthwork.json';
import finishes from './construction/finishes.json';
import framing from './construction/framing.json';
import layout from './construction/layout.json';
import pipes from './construction/pipes.json';
import roofs from './construction/roofs.json';
import stairs from './construction/stairs.json';
import trim from './construction/trim.json';
import engineering from './engineering.json';
import electricity from './library/electricity.json';
import fluids from './library/fluids.json';
import gases from './library/gases.json';
import geometry from './library/geometry.json';
import heat from './library/heat.json';
import magnetism from './library/magnetism.json';
import mechanics from './library/mechanics.json';
import optics from './library/optics.json';
import structures from './library/structures.json';
import waves from './library/waves.json';
import physics from './physics.json';
import type { Diagram } from './diagram';

const topics: readonly object[] = [
  layout,
  framing,
  roofs,
  stairs,
  trim,
  concrete,
  finishes,
  pipes,
  earthwork,
  engineering,
  physics,
  mechanics,
  structures,
  fluids,
  heat,
  gases,
  electricity,
  magnetism,
  waves,
  optics,
  geometry,
];

export const DIAGRAMS: ReadonlyMap<string, Diagram> = new Map(topics.flatMap((topic) => Object.entries(topic)));
