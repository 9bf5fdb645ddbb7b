import { fail, type Reading } from '../../errors';
import { formatReal } from '../../numbers/format';
import { hypot } from '../../numbers/powers';
import { isWhole, ONE, settled, type Real } from '../../numbers/real';
import { atan, tan } from '../../numbers/trig';
import { DEFAULT_SETTINGS } from '../../settings';
import { INCH } from '../../tape/marks';
import { isLength } from '../../tape/readout';
import { degreesOf, isAngle } from '../../units/angle';
import { formatQuantity } from '../../units/format';
import { quantityOf } from '../../units/quantity';
import type { Quantity, Value } from '../../value';
import type { Input } from './declare';
import { refuseType, refuseValue, under, upTo } from './inputs';
import { degrees } from './results';

interface Slope {
  /** Rise ÷ run. */
  readonly ratio: Real;
  /** The length along the slope for each length of run. */
  readonly factor: Real;
  /** From level, in degrees. */
  readonly angle: Real;
}

/** A slope in inches is the rise over this many inches of run. */
export const UNIT_RUN = 12;
/** More inches than this are probably a total rise. */
const STEEPEST_UNIT_RISE = 24;
/** A number with more digits than this is a quotient such as 7/12, which nobody means as degrees or percent. */
const MOST_TYPED_DIGITS = 12;

const isUnitRise = upTo(STEEPEST_UNIT_RISE);
const isBelowVertical = under(90);

const written = (x: Real): string => formatReal(x, DEFAULT_SETTINGS);

const inches = (rise: Real): Quantity => quantityOf(rise, INCH, true);

/** As the person may have thought of it: 0.25 is `1:4 = 3:12`. */
function ratioLabel(ratio: Real): string {
  const run = ONE.dividedBy(ratio);
  const rise = ratio.times(UNIT_RUN);
  const inOne = `1:${written(run)}`;
  const inTwelve = `${written(rise)}:${UNIT_RUN}`;
  if (!isWhole(run)) return inTwelve;
  return isWhole(rise) ? `${inOne} = ${inTwelve}` : inOne;
}

/** Every slope that a bare number could mean. A slope is always a command's first argument. */
function readingsOf(number: Real): Reading[] {
  const readings: Reading[] = [];
  const offerRise = (label: string, rise: Real): void => {
    if (isUnitRise(rise)) readings.push({ label, argument: 0, value: inches(rise) });
  };
  offerRise(ratioLabel(number), number.times(UNIT_RUN));
  if (readings.length > 0 && settled(number).precision() > MOST_TYPED_DIGITS) return readings;
  offerRise(`${formatQuantity(inches(number), DEFAULT_SETTINGS)} : ${UNIT_RUN}″`, number);
  if (isBelowVertical(number)) readings.push({ label: `${written(number)}°`, argument: 0, value: degrees(number) });
  offerRise(`${written(number)}%`, number.times(UNIT_RUN).dividedBy(100));
  return readings;
}

const slopeOf = (ratio: Real, angle: Real = atan(ratio, 'deg')): Slope => ({ ratio, angle, factor: hypot(ONE, ratio) });

function readSlope(value: Value): Slope {
  if (value.kind === 'real' && value.magnitude.greaterThan(0)) {
    fail('badArgumentType', { code: 'bareSlope' }, { readings: readingsOf(value.magnitude) });
  }
  if (value.kind === 'unit' && isAngle(value)) {
    const angle = degreesOf(value, 'deg');
    return isBelowVertical(angle) ? slopeOf(tan(angle, 'deg'), angle) : refuseValue('slope', 'slope');
  }
  if (!isLength(value)) return refuseType('slope', 'slope');
  const fits = value.unit === INCH && isUnitRise(value.magnitude);
  return fits ? slopeOf(value.magnitude.dividedBy(UNIT_RUN)) : refuseValue('slope', 'slope');
}

export const SLOPE: Input<Slope> = { name: 'slope', read: readSlope };
