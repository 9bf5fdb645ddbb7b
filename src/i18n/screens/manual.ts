import type { Part, TableId } from '../../content/manual/chapter';
import { defineStrings } from '../strings';

export const partNames = defineStrings<Record<Part, string>>(
  { basics: 'The basics', job: 'On the job', rpl: 'RPL and algebra', reference: 'Reference' },
  { basics: 'Lo básico', job: 'En la obra', rpl: 'RPL y álgebra', reference: 'Consulta' },
);

export const tableSearches = defineStrings<Record<TableId, string>>(
  { commands: 'Search commands', units: 'Search units', constants: 'Search constants' },
  { commands: 'Buscar comandos', units: 'Buscar unidades', constants: 'Buscar constantes' },
);

export const manualStrings = defineStrings(
  {
    title: 'Manual',
    language: 'Language of the manual',
    chapterOf: (chapter: number, chapters: number): string => `Chapter ${chapter} of ${chapters}`,
    previous: 'Previous',
    next: 'Next',
    inMode: (mode: string): string => `In ${mode}`,
    gives: 'gives',
    tape: 'Tape',
    examples: 'Worked examples',
    otherUnits: 'Other units',
  },
  {
    title: 'Manual',
    language: 'Idioma del manual',
    chapterOf: (chapter, chapters) => `Capítulo ${chapter} de ${chapters}`,
    previous: 'Anterior',
    next: 'Siguiente',
    inMode: (mode) => `En ${mode}`,
    gives: 'da',
    tape: 'Cinta',
    examples: 'Ejemplos resueltos',
    otherUnits: 'Otras unidades',
  },
);
