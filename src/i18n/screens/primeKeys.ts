import { defineStrings } from '../strings';

export const primeKeysStrings = defineStrings(
  {
    keypad: 'Keypad',
    keyToChange: 'The key to change',
    key: (slot: number, name: string): string => `Key ${slot}: ${name}`,
    search: 'Search',
    reset: 'Reset',
    wereReset: 'The six keys were reset',
  },
  {
    keypad: 'Teclado',
    keyToChange: 'La tecla que vas a cambiar',
    key: (slot, name) => `Tecla ${slot}: ${name}`,
    search: 'Buscar',
    reset: 'Restablecer',
    wereReset: 'Se restablecieron las seis teclas',
  },
);
