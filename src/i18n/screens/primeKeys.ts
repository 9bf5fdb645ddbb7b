import { defineStrings } from '../strings';

export const primeKeysStrings = defineStrings(
  {
    keypad: 'Keypad',
    keyToChange: 'The key to change',
    key: (slot: number, name: string): string => `Key ${slot}: ${name}`,
    search: 'Search',
    matches: 'Matches',
    noMatch: 'Nothing matches',
    noMatchHelp: 'Search for a command, a unit, a constant or one of your programs.',
    reset: 'Reset',
    wereReset: 'The six keys were reset',
    undo: 'Undo',
  },
  {
    keypad: 'Teclado',
    keyToChange: 'La tecla que vas a cambiar',
    key: (slot, name) => `Tecla ${slot}: ${name}`,
    search: 'Buscar',
    matches: 'Coincidencias',
    noMatch: 'No hay coincidencias',
    noMatchHelp: 'Busca un comando, una unidad, una constante o uno de tus programas.',
    reset: 'Restablecer',
    wereReset: 'Se restablecieron las seis teclas',
    undo: 'Deshacer',
  },
);
