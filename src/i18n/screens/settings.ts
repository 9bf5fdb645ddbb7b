import { defineStrings } from '../strings';

export const settingsStrings = defineStrings(
  {
    title: 'Settings',
    primeKeys: 'Prime keys',
    workspace: 'RPL Workspace',
    digits: 'Display digits',
    digitCount: (count: number): string => `${count} digits`,
    fewerDigits: 'Fewer digits',
    moreDigits: 'More digits',
    angle: 'Angle mode',
    angleModes: { deg: 'Degrees', rad: 'Radians' },
    language: 'Language',
    languageName: 'English',
    licences: 'Licenses',
    privacy: 'Tapestack works offline and collects nothing. All that you enter stays on this device.',
  },
  {
    title: 'Ajustes',
    primeKeys: 'Teclas favoritas',
    workspace: 'Espacio de trabajo RPL',
    digits: 'Cifras en pantalla',
    digitCount: (count) => `${count} cifras`,
    fewerDigits: 'Menos cifras',
    moreDigits: 'Más cifras',
    angle: 'Modo de ángulo',
    angleModes: { deg: 'Grados', rad: 'Radianes' },
    language: 'Idioma',
    languageName: 'Español',
    licences: 'Licencias',
    privacy:
      'Tapestack funciona sin conexión y no recopila datos. Todo lo que introduces se queda en este dispositivo.',
  },
);
