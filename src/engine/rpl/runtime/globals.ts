import type { Variable } from '../../state';
import type { Value } from '../../value';

interface Entry {
  readonly variable: Variable;
  /** Greater for a newer variable. */
  readonly rank: number;
}

/** What each name held before it first changed. */
type Mark = Map<string, Entry | undefined>;

/** The global variables while a line runs. */
export class Globals {
  /** Made when it is first needed, since most keys use no variable. */
  private index: Map<string, Entry> | undefined = undefined;
  private readonly marks: Mark[] = [];
  private changes = 0;

  constructor(private readonly stored: readonly Variable[]) {}

  /** Newest first, and the very same list while nothing has changed. */
  get variables(): readonly Variable[] {
    if (this.changes === 0) return this.stored;
    return [...this.entries.values()].sort((a, b) => b.rank - a.rank).map((entry) => entry.variable);
  }

  get(name: string): Value | undefined {
    return this.entries.get(name)?.variable.value;
  }

  set(name: string, value: Value): void {
    const old = this.entries.get(name);
    // Storing back what was recalled keeps the author's text and an example's notes.
    if (old?.variable.value === value) return;
    this.change(name, { variable: { name, value, origin: 'user' }, rank: old?.rank ?? this.changes });
  }

  remove(name: string): void {
    if (this.entries.has(name)) this.change(name, undefined);
  }

  /** Each mark is ended by `keep` or `rewind`, the latest first. */
  mark(): void {
    this.marks.push(new Map());
  }

  keep(): void {
    this.marks.pop()?.forEach((entry, name) => this.save(name, entry));
  }

  rewind(): void {
    this.marks.pop()?.forEach((entry, name) => this.write(name, entry));
  }

  private change(name: string, entry: Entry | undefined): void {
    this.save(name, this.entries.get(name));
    this.write(name, entry);
    this.changes++;
  }

  private save(name: string, entry: Entry | undefined): void {
    const mark = this.marks.at(-1);
    if (mark && !mark.has(name)) mark.set(name, entry);
  }

  private write(name: string, entry: Entry | undefined): void {
    if (entry) this.entries.set(name, entry);
    else this.entries.delete(name);
  }

  private get entries(): Map<string, Entry> {
    return (this.index ??= new Map(this.stored.map((variable, age) => [variable.name, { variable, rank: -1 - age }])));
  }
}
