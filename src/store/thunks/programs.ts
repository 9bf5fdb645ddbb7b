import { sourceOf } from '../../engine/rpl/source';
import { findVariable, removeVariable, renameVariable, storeVariable } from '../../engine/rpl/variables';
import type { Variable } from '../../engine/state';
import { adjusted } from '../events';
import { replacePrimeKey } from '../slices/preferences';
import { commitOf, type AppThunk } from './thunk';

const changeVariables =
  (change: (variables: readonly Variable[]) => readonly Variable[]): AppThunk =>
  (dispatch, getState) => {
    const { calculator } = getState();
    const { form } = calculator;
    const variables = change(calculator.variables);
    // An open form lists the inputs of its program as it was.
    const formHolds = form && findVariable(variables, form.name) === findVariable(calculator.variables, form.name);
    dispatch(adjusted(commitOf(getState(), { ...calculator, variables, form: formHolds ? form : null })));
  };

/** Stores a program from the editor. With a `formerName` it is renamed, on its prime keys too. */
export const saveProgram =
  (program: Variable, formerName: string = program.name): AppThunk =>
  (dispatch) => {
    dispatch(changeVariables((all) => storeVariable(renameVariable(all, formerName, program.name), program)));
    dispatch(replacePrimeKey({ from: `var:${formerName}`, to: `var:${program.name}` }));
  };

export const deleteProgram = (name: string): AppThunk => changeVariables((all) => removeVariable(all, name));

export interface Clash {
  readonly arriving: Variable;
  readonly standing: Variable;
  /** How many more programs have a name that is taken. */
  readonly others: number;
  isTaken(name: string): boolean;
}

/** Gives the name under which to store the arriving program: its own to overwrite, or `null` to leave it out. */
export type ClashSettler = (clash: Clash) => Promise<string | null>;

export interface Arrivals {
  /** The names under which programs were stored. */
  readonly stored: readonly string[];
  /** Imports that were there already, exactly so. */
  readonly same: readonly string[];
  readonly declined: readonly string[];
}

/** Stores programs from a module or an example, and asks about each name that is taken. */
export const receivePrograms =
  (programs: readonly Variable[], settle: ClashSettler): AppThunk<Promise<Arrivals>> =>
  async (dispatch, getState) => {
    const byName = new Map(getState().calculator.variables.map((variable) => [variable.name, variable]));
    const isTaken = (name: string): boolean => byName.has(name);
    const isRepeat = ({ name, value, origin }: Variable): boolean => {
      const standing = byName.get(name);
      return origin === 'import' && standing !== undefined && sourceOf(standing.value) === sourceOf(value);
    };
    const waiting = new Set(programs.filter((program) => isTaken(program.name) && !isRepeat(program)));
    const accepted = new Map<string, Variable>();
    const same: string[] = [];
    const declined: string[] = [];

    for (const arriving of programs) {
      waiting.delete(arriving);
      if (isRepeat(arriving)) {
        same.push(arriving.name);
        continue;
      }
      const standing = byName.get(arriving.name);
      const name = standing ? await settle({ arriving, standing, others: waiting.size, isTaken }) : arriving.name;
      if (name === null) declined.push(arriving.name);
      else for (const map of [byName, accepted]) map.set(name, { ...arriving, name });
    }

    if (accepted.size > 0) dispatch(changeVariables((all) => withAll(all, accepted)));
    return { stored: [...accepted.keys()], same, declined };
  };

/** New names go first, in the order in which they came, and the others keep their places. */
function withAll(variables: readonly Variable[], accepted: ReadonlyMap<string, Variable>): Variable[] {
  const names = new Set(variables.map(({ name }) => name));
  const added = [...accepted.values()].filter(({ name }) => !names.has(name));
  return added.concat(variables.map((variable) => accepted.get(variable.name) ?? variable));
}
