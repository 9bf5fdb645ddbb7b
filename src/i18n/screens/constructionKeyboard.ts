import { defineStrings } from '../strings';

export const keyboardStrings = defineStrings(
  {
    name: 'Construction keyboard',
    title: (level: number) => `Edit level ${level}`,
    save: 'Save',
    value: 'Value',
    typeOrPaste: 'Type or paste',
    clear: 'Clear',
    constants: 'Constants',
    groups: 'Units and constants',
  },
  {
    name: 'Teclado de construcción',
    title: (level) => `Editar nivel ${level}`,
    save: 'Guardar',
    value: 'Valor',
    typeOrPaste: 'Escribir o pegar',
    clear: 'Borrar todo',
    constants: 'Constantes',
    groups: 'Unidades y constantes',
  },
);
