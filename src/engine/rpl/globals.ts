import type { Variable } from '../state';
import type { Value } from '../value';

/** The global variables while a line runs. */
export class Globals {
  /** Oldest first. It is made when first needed, since most keys use no variable. */
  private index: Map<string, Variable> | undefined = undefined;
  private changed = false;

  constructor(private listed: readonly Variable[]) {}

  /** Newest first, and the very same list while nothing has changed. */
  get variables(): readonly Variable[] {
    if (this.changed) this.listed = [...this.byName.values()].reverse();
    this.changed = false;
    return this.listed;
  }

  restore(variables: readonly Variable[]): void {
    this.listed = variables;
    this.index = undefined;
    this.changed = false;
  }

  get(name: string): Value | undefined {
    return this.byName.get(name)?.value;
  }

  set(name: string, value: Value): void {
    // Storing back what was recalled keeps the author's text and an example's notes.
    if (this.get(name) === value) return;
    this.byName.set(name, { name, value, origin: 'user' });
    this.changed = true;
  }

  remove(name: string): void {
    if (this.byName.delete(name)) this.changed = true;
  }

  private get byName(): Map<string, Variable> {
    return (this.index ??= new Map(this.listed.map((variable) => [variable.name, variable] as const).reverse()));
  }
}
