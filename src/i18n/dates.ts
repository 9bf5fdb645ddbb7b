import type { Locale } from '../engine/settings';

export const formatMoment = (time: number, locale: Locale): string =>
  new Date(time).toLocaleString(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });

/** Local time for a file's name: `2027-01-09-1430`. */
export function fileStamp(time: number): string {
  const local = new Date(time - new Date(time).getTimezoneOffset() * 60_000);
  return local.toISOString().slice(0, 16).replace('T', '-').replace(':', '');
}
