import { defineStrings } from '../strings';

export const valueStrings = defineStrings(
  {
    allDigits: 'Every digit',
    source: 'As RPL',
    progress: (done: number, count: number): string => `${done} of ${count}`,
    shareFailed: 'Couldn’t share the list',
    emptyList: 'This list is empty',
  },
  {
    allDigits: 'Todas las cifras',
    source: 'En RPL',
    progress: (done, count) => `${done} de ${count}`,
    shareFailed: 'No se pudo compartir la lista',
    emptyList: 'Esta lista está vacía',
  },
);
