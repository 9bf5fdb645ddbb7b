import type { Variable } from '../state';

export const findVariable = (variables: readonly Variable[], name: string): Variable | undefined =>
  variables.find((variable) => variable.name === name);

/** A new name goes first, and one that is there keeps its place. */
export const storeVariable = (variables: readonly Variable[], stored: Variable): Variable[] =>
  findVariable(variables, stored.name)
    ? variables.map((variable) => (variable.name === stored.name ? stored : variable))
    : [stored, ...variables];

export const removeVariable = (variables: readonly Variable[], name: string): Variable[] =>
  variables.filter((variable) => variable.name !== name);

/** It replaces any other variable that has the new name. */
export const renameVariable = (variables: readonly Variable[], from: string, to: string): Variable[] =>
  variables
    .filter(({ name }) => name === from || name !== to)
    .map((variable) => (variable.name === from ? { ...variable, name: to } : variable));
