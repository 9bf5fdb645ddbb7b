import type { UnitRow } from './row';

/** Times and angles, which belong to every system. */
export const SHARED_UNITS: readonly UnitRow[] = [
  { symbols: 'min', is: '60 s', en: 'minute(s), mins', es: 'minuto(s)' },
  { symbols: 'h hr', is: '60 min', en: 'hour(s), hrs', es: 'hora(s)', feminine: true },
  { symbols: 'd day', is: '24 h', en: 'day(s)', es: 'día(s)' },
  { symbols: 'wk', is: '7 d', en: 'week(s), wks', es: 'semana(s)', feminine: true },
  { symbols: 'yr', is: '365.242198781 d', en: 'year(s), yrs', es: 'año(s)' },

  { symbols: '° deg º', is: 'π/180 rad', en: 'degree(s)', es: 'grado(s)' },
  { symbols: 'arcmin', is: '1/60 °', en: 'arcminute(s), minute(s) of arc', es: 'minuto(s) de arco' },
  { symbols: 'arcs arcsec', is: '1/60 arcmin', en: 'arcsecond(s), second(s) of arc', es: 'segundo(s) de arco' },
  { symbols: 'grad gon', is: '0.9 °', en: 'gradian(s), gon(s)', es: 'grado(s) centesimal(es), gradián, gradianes' },
  {
    symbols: 'rev',
    is: '360 °',
    en: 'revolution(s), turn(s)',
    es: 'vuelta(s), revolución, revoluciones',
    feminine: true,
  },
  {
    symbols: 'rpm',
    is: 'rev/min',
    opens: true,
    en: 'revolution(s) per minute',
    es: 'revolución por minuto, revoluciones por minuto',
    feminine: true,
  },
];
