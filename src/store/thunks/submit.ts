import uuid from 'react-native-uuid';
import type { Problem } from '../../engine/errors';
import { evaluation } from '../../engine/evaluate';
import type { Job } from '../../engine/job';
import { keyFor } from '../../engine/keys/keys';
import type { Action, Input, Outcome, Step } from '../../engine/outcome';
import type { CalcState } from '../../engine/state';
import { hostFor } from '../../i18n/host';
import { changesMemory, replay, type Change } from '../changes';
import { evaluated } from '../events';
import { helpLineOf, historyEntriesOf } from '../journal';
import { openSessionId } from '../slices/feed';
import { inputsDropped, runningChanged } from '../slices/status';
import { commitOf, type AppThunk } from './thunk';

/** How long a job may hold the screen before it lets a tap through. */
const SLICE_MS = 12;

const CANCELLED: Problem = { kind: 'cancelled' };

/** How a screen wants its own line of RPL to read in the help feed. */
type Retelling = Pick<Step, 'action' | 'took' | 'gave'>;

export interface Submission {
  readonly input: Input;
  readonly retelling?: Retelling;
  settle(problem: Problem | null): void;
}

function changesOf(before: CalcState, { state, entered, steps }: Outcome): Change[] {
  if (steps.length === 0) return [];
  const between = entered ?? before;
  const changes: Change[] = [
    { kind: 'step', before, after: between },
    { kind: 'step', before: between, after: state },
  ];
  return changes.filter(changesMemory);
}

/** Commits what the first of the queue did to `before`, and goes on to the next. */
const conclude =
  (before: CalcState, outcome: Outcome): AppThunk =>
  (dispatch, getState, { queue }) => {
    const state = getState();
    const now = Date.now();
    const { error, opensPlot } = outcome;
    const [{ retelling, settle }] = queue.splice(0, 1);
    const steps = retelling ? outcome.steps.map((step) => ({ ...step, ...retelling })) : outcome.steps;
    const calculator = { ...outcome.state, ...replay(state.calculator, before, outcome.state) };
    const sessionId = openSessionId(state.feed, now) ?? uuid.v4();
    dispatch(
      evaluated({
        ...commitOf(state, calculator),
        changes: changesOf(before, outcome),
        historyEntries: steps.flatMap((step) => historyEntriesOf(step, calculator.settings, now)),
        helpLines: steps.map((step) => helpLineOf(step, sessionId, now)),
        error,
        opensPlot,
      }),
    );
    settle(error);

    // Inputs that waited were meant for a result that never came.
    if (error && queue.length > 0) {
      dispatch(inputsDropped(queue.length));
      for (const dropped of queue.splice(0)) dropped.settle(CANCELLED);
    }
  };

function runSlice(job: Job<Outcome>): Outcome | undefined {
  const deadline = performance.now() + SLICE_MS;
  do {
    const turn = job.next();
    if (turn.done) return turn.value;
  } while (performance.now() < deadline);
  return undefined;
}

interface Run {
  readonly before: CalcState;
  readonly job: Job<Outcome>;
}

const startRun = (input: Input, before: CalcState): Run => ({
  before,
  job: evaluation(input, before, hostFor(before.settings.locale)),
});

/** Works through the queue, each input on the state that the last one left, until a job needs another slice. */
const work =
  (paused?: Run): AppThunk =>
  (dispatch, getState, { queue }) => {
    try {
      for (let resumed = paused; queue.length > 0; resumed = undefined) {
        const [submission] = queue;
        const run = resumed ?? startRun(submission.input, getState().calculator);
        const outcome = runSlice(run.job);
        if (!outcome) {
          if (!resumed) dispatch(runningChanged(true));
          setTimeout(() => queue[0] === submission && dispatch(work(run)), 0);
          return;
        }
        dispatch(conclude(run.before, outcome));
      }
    } catch (bug) {
      queue.length = 0;
      dispatch(runningChanged(false));
      throw bug;
    }
  };

function actionOf(input: Input, { entry, form }: CalcState): Action {
  if (typeof input === 'string') return { type: 'workedOut', text: input };
  if ('rpl' in input) return { type: 'workedOut', text: input.rpl };
  const pressed = 'key' in input ? keyFor(input.key).action : undefined;
  if (pressed?.type === 'command') return pressed;
  const name = pressed?.type === 'variable' ? pressed.name : form?.name;
  return name ? { type: 'program', name } : { type: 'workedOut', text: entry.text };
}

/** Stops the running job. It has changed nothing yet, so dropping it puts back the state before it. */
export const cancelRun =
  (): AppThunk =>
  (dispatch, getState, { queue }) => {
    if (queue.length === 0) return;
    const state = getState().calculator;
    const step: Step = {
      action: actionOf(queue[0].input, state),
      took: [],
      gave: [],
      messages: [],
      problem: CANCELLED,
    };
    dispatch(conclude(state, { state, steps: [step], error: CANCELLED, opensPlot: false }));
  };

/** Gives an input to the engine. A quick one is committed before this returns. During a run it waits its turn. */
export const submit =
  (input: Input, retelling?: Retelling): AppThunk<Promise<Problem | null>> =>
  (dispatch, _getState, { queue }) => {
    const running = queue.length > 0;
    if (running && typeof input !== 'string' && 'key' in input && input.key === 'cancel') {
      dispatch(cancelRun());
      return Promise.resolve(null);
    }
    const settled = new Promise<Problem | null>((settle) => queue.push({ input, retelling, settle }));
    if (!running) dispatch(work());
    return settled;
  };
