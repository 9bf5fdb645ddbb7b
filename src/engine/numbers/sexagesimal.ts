import { checked, isWhole, settled, snapped, uncheckedMinus, type Real } from './real';
import { fractionalPart, wholePart } from './rounding';

/** An `hms` is a real read as hours, minutes and seconds: 2.3015 is 2 h 30 min 15 s. */

const MINUTE = 60;
const HOUR = 3600;

/** The seconds in the part of an `hms` after its point. */
function secondsPastHour(hms: Real): Real {
  const minutesAndSeconds = fractionalPart(hms).times(100);
  const minutes = minutesAndSeconds.truncated();
  return minutes.times(MINUTE).plus(minutesAndSeconds.minus(minutes).times(100));
}

export function toHms(decimalHours: Real): Real {
  if (isWhole(decimalHours)) return settled(decimalHours);
  // A third of an hour must come out as 20 minutes, not as 19 and 59.999… seconds.
  const total = snapped(decimalHours.times(HOUR));
  const hours = total.dividedToIntegerBy(HOUR);
  const pastHour = total.minus(hours.times(HOUR));
  const minutes = pastHour.dividedToIntegerBy(MINUTE);
  const seconds = pastHour.minus(minutes.times(MINUTE));
  return checked(seconds.dividedBy(100).plus(minutes).dividedBy(100).plus(hours));
}

const secondsIn = (hms: Real): Real => wholePart(hms).times(HOUR).plus(secondsPastHour(hms));

export const fromHms = (hms: Real): Real => checked(secondsIn(hms).dividedBy(HOUR));

export function subtractHms(first: Real, second: Real): Real {
  const seconds = uncheckedMinus(secondsIn(first), secondsIn(second));
  return toHms(checked(seconds.dividedBy(HOUR)));
}
