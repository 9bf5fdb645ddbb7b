import type { Problem } from '../../engine/errors';
import { realOf } from '../../engine/numbers/real';
import type { Step } from '../../engine/outcome';
import { realValue, type Quantity } from '../../engine/value';
import { enqueue } from './queue';
import type { AppThunk } from './thunk';

/** Fills or empties a memory slot as `MSTO` and `MCLR` do, but leaves the stack and the entry line alone. */
export function setSlot(index: number, quantity: Quantity | null): AppThunk<Promise<Problem | null>> {
  const slot = realValue(realOf(index));
  const step: Step = {
    action: { type: 'command', name: quantity ? 'MSTO' : 'MCLR' },
    took: quantity ? [quantity, slot] : [slot],
    gave: [],
    messages: [],
  };
  return enqueue({
    *start(state) {
      const slots = state.slots.toSpliced(index - 1, 1, quantity);
      return { state: { ...state, slots }, steps: [step], error: null, opensPlot: false };
    },
    describe: () => step.action,
  });
}
