import { fail } from '../../errors';
import { isName } from '../../rpl/objects';
import { bareWordOf, sourceOf } from '../../rpl/source';
import { itemCount } from '../../rpl/values/lists';
import { compareStrings } from '../../rpl/values/strings';
import { compare, dimsOf } from '../../units/arithmetic';
import { sameDims } from '../../units/dims';
import { unitOfQuantity } from '../../units/quantity';
import { isQuantity, type Quantity, type Value } from '../../value';

function matches(left: Value, right: Value, quantitiesMatch: (x: Quantity, y: Quantity) => boolean): boolean {
  if (isQuantity(left) && isQuantity(right)) return quantitiesMatch(left, right);
  if (left.kind === 'string' && right.kind === 'string') return left.text === right.text;
  if (left.kind !== 'list' || right.kind !== 'list') {
    return left.kind === right.kind && sourceOf(left) === sourceOf(right);
  }
  return (
    itemCount(left) === itemCount(right) &&
    left.items.every(
      (item, index) =>
        bareWordOf(item) === bareWordOf(right.items[index]) && matches(item, right.items[index], quantitiesMatch),
    )
  );
}

/** `12_in` equals `1_ft`. */
export const areEqual = (left: Value, right: Value): boolean =>
  matches(left, right, (x, y) => sameDims(dimsOf(x), dimsOf(y)) && compare(x, y) === 0);

/** `12_in` is not the same as `1_ft`. */
export const areSame = (left: Value, right: Value): boolean =>
  matches(left, right, (x, y) => unitOfQuantity(x) === unitOfQuantity(y) && compare(x, y) === 0);

const firstOf = (items: readonly Value[]): Value => items.at(0) ?? fail('invalidDimension', { code: 'needsContents' });

/** The order of `SORT`. */
export function compareObjects(left: Value, right: Value): number {
  if (isQuantity(left) && isQuantity(right)) return compare(left, right);
  if (left.kind === 'string' && right.kind === 'string') return compareStrings(left.text, right.text);
  if (left.kind === 'list' && right.kind === 'list') return compareObjects(firstOf(left.items), firstOf(right.items));
  if (isName(left) && isName(right)) return compareStrings(left.expr.name, right.expr.name);
  fail('badArgumentType', { code: 'needsLikeKinds' });
}
