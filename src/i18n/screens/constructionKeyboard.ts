import { defineStrings } from '../strings';

export const keyboardStrings = defineStrings(
  {
    name: 'Construction keyboard',
    title: (level: number) => `Edit level ${level}`,
    value: 'Value',
    typeOrPaste: 'Type or paste',
    clear: 'Clear the line',
    constants: 'Constants',
    groups: 'Units and constants',
  },
  {
    name: 'Teclado de construcción',
    title: (level) => `Editar nivel ${level}`,
    value: 'Valor',
    typeOrPaste: 'Escribir o pegar',
    clear: 'Borrar la línea',
    constants: 'Constantes',
    groups: 'Unidades y constantes',
  },
);
