import { hypot } from '../../numbers/powers';
import { minus, ONE, over, plus, settled, times } from '../../numbers/real';
import { atan2 } from '../../numbers/trig';
import { magnitudeIn } from '../../units/arithmetic';
import { withMagnitude } from '../../units/quantity';
import type { Quantity, UnitValue } from '../../value';
import { defineBuild } from './declare';
import { length, refuseValue, wholeNumber } from './inputs';
import { countable, degrees, equalMarks, neededFor, series } from './results';

const shownLike = (like: UnitValue, result: Quantity): Quantity => withMagnitude(like, magnitudeIn(result, like.unit));

export const STAIRS = defineBuild({
  name: 'STAIRS',
  inputs: [length('totalRise'), length('maxRiser'), length('tread')],
  example: [
    '30_in 7.75_in 10_in STAIRS 6 →LIST 2 RND',
    ['{ 36.87_° 37.5_in 30_in { 7.5_in 15_in 22.5_in 30_in } 4 7.5_in }'],
  ],
  run(totalRise, maxRiser, tread) {
    const risers = neededFor(totalRise, maxRiser);
    // The upper floor is the last step.
    const treads = minus(risers, ONE);
    const height = over(totalRise.magnitude, risers);
    const depth = magnitudeIn(tread, totalRise.unit);
    return {
      angle: degrees(atan2(height, depth, 'deg')),
      stringerLine: withMagnitude(totalRise, times(treads, hypot(height, depth))),
      totalRun: withMagnitude(totalRise, times(treads, depth)),
      marks: equalMarks(totalRise, risers),
      risers,
      riserHeight: shownLike(maxRiser, withMagnitude(totalRise, height)),
    };
  },
});

export const SPLIT = defineBuild({
  name: 'SPLIT',
  inputs: [length('length'), wholeNumber('parts')],
  example: ['10_ft 4 SPLIT', ['{ 2.5_ft 5_ft 7.5_ft 10_ft }', '2.5_ft']],
  run: (whole, parts) => ({
    marks: equalMarks(whole, settled(parts)),
    each: withMagnitude(whole, over(whole.magnitude, parts)),
  }),
});

export const SPACING = defineBuild({
  name: 'SPACING',
  inputs: [length('opening'), length('width'), length('maxGap')],
  example: ['18.5_in 1.5_in 4_in SPACING', ['5_in', '{ 3.5_in 8.5_in 13.5_in }', '3', '3.5_in']],
  run(opening, balusterWidth, maxGap) {
    const width = magnitudeIn(balusterWidth, opening.unit);
    const widestPitch = plus(magnitudeIn(maxGap, opening.unit), width);
    const balusters = countable(plus(opening.magnitude, width), widestPitch).floor();
    const gap = over(minus(opening.magnitude, times(balusters, width)), plus(balusters, ONE));
    if (!gap.greaterThan(0)) refuseValue('width', 'roomForGaps');
    const pitch = plus(gap, width);
    return {
      onCenter: shownLike(maxGap, withMagnitude(opening, pitch)),
      marks: series(balusters, opening, (position) => plus(gap, times(minus(position, ONE), pitch))),
      balusters,
      gap: shownLike(maxGap, withMagnitude(opening, gap)),
    };
  },
});
