import { hypot, sqrt } from '../../numbers/powers';
import { minus, over, PI, plus, Real, times } from '../../numbers/real';
import { asin, atan, atan2, cos, cot, csc, sin, tan, toRadians } from '../../numbers/trig';
import { roundedToTape } from '../../tape/readout';
import { magnitudeIn, multiply } from '../../units/arithmetic';
import { withMagnitude } from '../../units/quantity';
import { defineBuild } from './declare';
import { anyLength, BEND, CORNER, length, refuseValue, SPRING } from './inputs';
import { degrees, scaled } from './results';

/** Each piece takes half of the turn that the wall makes. */
const flatMiter = (corner: Real): Real => minus(new Real(180), corner).abs().dividedBy(2);

export const DIAG = defineBuild({
  name: 'DIAG',
  inputs: [length('sideA'), length('sideB')],
  example: ['12_ft 16_ft DIAG', ['20_ft']],
  run: (a, b) => ({ diagonal: withMagnitude(a, hypot(a.magnitude, magnitudeIn(b, a.unit))) }),
});

export const LEG = defineBuild({
  name: 'LEG',
  inputs: [length('diagonal'), length('side')],
  example: ['13_ft 60_in LEG', ['12_ft']],
  run(diagonal, side) {
    const known = magnitudeIn(side, diagonal.unit);
    const excess = minus(diagonal.magnitude, known);
    if (!excess.greaterThan(0)) refuseValue('diagonal', 'longerThanSide');
    return { otherSide: withMagnitude(diagonal, sqrt(times(excess, plus(diagonal.magnitude, known)))) };
  },
});

export const MITER = defineBuild({
  name: 'MITER',
  inputs: [CORNER],
  example: ['135_° MITER', ['22.5_°']],
  run: (corner) => ({ miter: degrees(flatMiter(corner)) }),
});

export const CROWN = defineBuild({
  name: 'CROWN',
  inputs: [CORNER, SPRING],
  example: ['90_° 38_° CROWN 2 →LIST 2 RND', ['{ 31.62_° 33.86_° }']],
  run(corner, spring) {
    const flat = flatMiter(corner);
    return {
      miter: degrees(atan(times(sin(spring, 'deg'), tan(flat, 'deg')), 'deg')),
      bevel: degrees(asin(times(cos(spring, 'deg'), sin(flat, 'deg')), 'deg')),
    };
  },
});

export const TAPE = defineBuild({
  name: 'TAPE',
  inputs: [anyLength('length')],
  example: ['3.26_in TAPE', ['3.265625_in']],
  run: (exact, settings) => ({ length: roundedToTape(exact, settings.fractionDenominator) }),
});

export const ARC = defineBuild({
  name: 'ARC',
  inputs: [length('chord'), length('height')],
  example: ['60_in 9_in ARC 3 →LIST 2 RND', ['{ 66.8_° 63.54_in 54.5_in }']],
  run(chord, rise) {
    const height = magnitudeIn(rise, chord.unit);
    const halfChord = chord.magnitude.dividedBy(2);
    const angle = atan2(height, halfChord, 'deg').times(4);
    const radius = withMagnitude(chord, plus(over(times(halfChord, halfChord), height), height).dividedBy(2));
    return { angle: degrees(angle), arcLength: scaled(radius, toRadians(angle)), radius };
  },
});

export const CIRCLE = defineBuild({
  name: 'CIRCLE',
  inputs: [length('diameter')],
  example: ['14_ft CIRCLE 2 →LIST 2 RND', ['{ 43.98_ft 153.94_ft^2 }']],
  run: (diameter) => ({
    circumference: scaled(diameter, PI),
    area: scaled(multiply(diameter, diameter), PI.dividedBy(4)),
  }),
});

export const OFFSET = defineBuild({
  name: 'OFFSET',
  inputs: [length('offset'), BEND],
  example: ['6_in 30_° OFFSET 3 →LIST 2 RND', ['{ 1.61_in 10.39_in 12_in }']],
  run: (offset, bend) => ({
    // Travel less advance, in a form that keeps its digits at a slight bend.
    shrink: scaled(offset, tan(bend.dividedBy(2), 'deg')),
    advance: scaled(offset, cot(bend, 'deg')),
    travel: scaled(offset, csc(bend, 'deg')),
  }),
});
