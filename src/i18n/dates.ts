import type { Locale } from '../engine/settings';

export const formatDay = (time: number, locale: Locale): string =>
  new Date(time).toLocaleDateString(locale, { year: 'numeric', month: 'long', day: 'numeric' });

export const formatTime = (time: number, locale: Locale): string =>
  new Date(time).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });

export const formatMoment = (time: number, locale: Locale): string =>
  `${formatDay(time, locale)}, ${formatTime(time, locale)}`;

/** Local time for a file's name: `2027-01-09-1430`. */
export function fileStamp(time: number): string {
  const local = new Date(time - new Date(time).getTimezoneOffset() * 60_000);
  return local.toISOString().slice(0, 16).replace('T', '-').replace(':', '');
}
