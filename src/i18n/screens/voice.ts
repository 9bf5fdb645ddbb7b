import { defineStrings } from '../strings';

export const voiceStrings = defineStrings(
  {
    speak: 'Speak',
    stop: 'Stop listening',
    listening: 'Listening…',
    heard: (transcript: string) => `Heard “${transcript}”`,
    silence: 'Nothing was heard. Tap the mic and try again.',
    failed: 'Listening stopped. Try again, or type it.',
    deniedTitle: 'The microphone is off',
    deniedMessage: 'Allow it in the system settings to speak your measurements. Audio never leaves this device.',
    notNow: 'Not now',
    openSettings: 'Open settings',
    settingsFailed: 'Open your device’s settings, then Tapestack, then Microphone.',
  },
  {
    speak: 'Dictar',
    stop: 'Dejar de escuchar',
    listening: 'Escuchando…',
    heard: (transcript) => `Se oyó «${transcript}»`,
    silence: 'No se oyó nada. Toca el micrófono y prueba otra vez.',
    failed: 'Se cortó el dictado. Prueba otra vez o escríbelo.',
    deniedTitle: 'El micrófono está desactivado',
    deniedMessage:
      'Permítelo en los ajustes del sistema para dictar tus medidas. El audio nunca sale de este dispositivo.',
    notNow: 'Ahora no',
    openSettings: 'Abrir ajustes',
    settingsFailed: 'Abre los ajustes del dispositivo, luego Tapestack y luego Micrófono.',
  },
);
