import { defineStrings } from '../strings';

export const licenceStrings = defineStrings(
  {
    title: 'Licenses',
    about: 'Tapestack is built with these open-source libraries and fonts. Tap one to read its license.',
  },
  {
    title: 'Licencias',
    about:
      'Tapestack usa estas bibliotecas y fuentes de código abierto. Toca una para leer su licencia, en su idioma original.',
  },
);
