import uuid from 'react-native-uuid';
import type { Problem } from '../../engine/errors';
import type { Job } from '../../engine/job';
import type { Action, Outcome, Step } from '../../engine/outcome';
import type { CalcState } from '../../engine/state';
import { changesMemory, replay, type Change } from '../changes';
import { evaluated } from '../events';
import { helpLineOf, historyEntriesOf } from '../journal';
import { runSlice } from '../runSlice';
import { openSessionId } from '../slices/feed';
import { inputsDropped, runningChanged } from '../slices/status';
import { commitOf, type AppThunk } from './thunk';

const CANCELLED: Problem = { kind: 'cancelled' };

/** Something to do to the calculator, when its turn comes. */
export interface Task {
  start(state: CalcState): Job<Outcome>;
  /** What the help feed calls it if it is cancelled. */
  describe(state: CalcState): Action;
}

export interface QueuedTask extends Task {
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
    const { steps, error, opensPlot } = outcome;
    const [{ settle }] = queue.splice(0, 1);
    const calculator = { ...outcome.state, ...replay(state.calculator, before, outcome.state) };
    const sessionId = openSessionId(state.feed, now) ?? uuid.v4();
    dispatch(
      evaluated({
        ...commitOf(state, calculator),
        changes: changesOf(before, outcome),
        historyEntries: steps.flatMap((step) => historyEntriesOf(step, calculator.settings, now)),
        helpLines: steps.map((step) => helpLineOf(step, calculator, sessionId, now)),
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

interface Run {
  readonly before: CalcState;
  readonly job: Job<Outcome>;
}

/** Works through the queue, each task on the state that the last one left, until a job needs another slice. */
const work =
  (paused?: Run): AppThunk =>
  (dispatch, getState, { queue }) => {
    try {
      for (let resumed = paused; queue.length > 0; resumed = undefined) {
        const [task] = queue;
        const { calculator } = getState();
        const run = resumed ?? { before: calculator, job: task.start(calculator) };
        const outcome = runSlice(run.job);
        if (!outcome) {
          if (!resumed) dispatch(runningChanged(true));
          setTimeout(() => queue[0] === task && dispatch(work(run)), 0);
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

/** A quick task is committed before this returns. During a run it waits its turn. */
export const enqueue =
  (task: Task): AppThunk<Promise<Problem | null>> =>
  (dispatch, _getState, { queue }) => {
    const settled = new Promise<Problem | null>((settle) => queue.push({ ...task, settle }));
    if (queue.length === 1) dispatch(work());
    return settled;
  };

/** Stops the running job. It has changed nothing yet, so dropping it puts back the state before it. */
export const cancelRun =
  (): AppThunk =>
  (dispatch, getState, { queue }) => {
    if (queue.length === 0) return;
    const state = getState().calculator;
    const step: Step = { action: queue[0].describe(state), took: [], gave: [], messages: [], problem: CANCELLED };
    dispatch(conclude(state, { state, steps: [step], error: CANCELLED, opensPlot: false }));
  };
