import { fail } from '../../errors';
import type { NameExpr } from '../../expr';
import type { Settings } from '../../settings';
import type { Memory } from '../../state';
import type { Value } from '../../value';
import type { Registers, Task } from '../machine';
import { unlabelled } from '../objects';
import { isConstant } from '../operators';
import { Globals } from './globals';
import { localOf, type Local, type Scope } from './locals';

const isSharedName = (name: string): boolean => name[0] === '←';

/** The variables, locals and modes of a running line. */
export class Environment {
  readonly globals: Globals;
  readonly messages: string[] = [];
  registers: Registers;
  settings: Settings;
  opensPlot = false;
  /** The locals that every program sees, by name, the innermost last. */
  private readonly shared = new Map<string, Local[]>();
  /** For each open run of `STR→`, what the locals from outside it held before it stored in them. */
  private readonly texts: Map<Local, Local['value']>[] = [];

  constructor({ variables, slots, flags, settings, plot, seed, lastError }: Memory) {
    this.globals = new Globals(variables);
    this.registers = { slots, flags, settings, plot, seed, lastError };
    this.settings = settings;
  }

  change(registers: Partial<Registers>): void {
    this.registers = { ...this.registers, ...registers };
    this.settings = this.registers.settings;
  }

  recall(name: string | NameExpr): Value | undefined {
    return this.localNamed(name)?.value ?? this.globals.get(typeof name === 'string' ? name : name.name);
  }

  store(name: string | NameExpr, value: Value): void {
    const local = this.localNamed(name);
    const text = typeof name === 'string' ? name : name.name;
    if (local) {
      this.save(local, local.value);
      local.value = unlabelled(value);
    } else if (isSharedName(text) || isConstant(text)) fail('undefinedName', { code: 'onlyLocal', name: text });
    else this.globals.set(text, unlabelled(value));
  }

  openLocal(name: string, value: Value, outer: Scope, isShared: boolean = isSharedName(name)): Local {
    const local: Local = { name, value, outer, texts: this.texts.length };
    if (!isShared) return local;
    const namesakes = this.shared.get(name);
    if (namesakes) namesakes.push(local);
    else this.shared.set(name, [local]);
    return local;
  }

  /** Ends the locals from `inner` out to `outer`, which stays, and gives that. */
  closeLocals(inner: Scope, outer: Scope): Scope {
    for (let local = inner; local && local !== outer; local = local.outer) {
      local.value = undefined;
      const namesakes = this.shared.get(local.name);
      if (namesakes?.at(-1) === local) namesakes.pop();
    }
    return outer;
  }

  /** If what it starts fails, puts back every variable, local and mode. */
  protected *undoneIfFailed(start: () => void): Task<void> {
    const { registers, opensPlot } = this;
    const messageCount = this.messages.length;
    this.texts.push(new Map());
    this.globals.mark();
    try {
      yield start;
      this.globals.keep();
      this.texts.pop()?.forEach((value, local) => this.save(local, value));
    } catch (error) {
      this.change(registers);
      this.opensPlot = opensPlot;
      this.globals.rewind();
      this.messages.length = messageCount;
      this.texts.pop()?.forEach((value, local) => (local.value = value));
      throw error;
    }
  }

  protected localNamed(name: string | NameExpr): Local | undefined {
    if (typeof name === 'string') return this.shared.get(name)?.at(-1);
    return localOf(name) ?? this.localNamed(name.name);
  }

  private save(local: Local, value: Local['value']): void {
    const saved = local.texts < this.texts.length ? this.texts.at(-1) : undefined;
    if (saved && !saved.has(local)) saved.set(local, value);
  }
}
