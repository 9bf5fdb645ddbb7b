import type { Problem } from '../../errors';
import type { Scope } from './locals';

/** Something in progress. The machine keeps these in a list of its own, so a call costs no JavaScript stack. */
export interface Frame {
  /** Whether it counts against the limit on calls. */
  readonly isCall: boolean;
  readonly scope: Scope;
  /** Works until it is done, which gives true, or has entered another frame, or has used up the machine's fuel. */
  advance(): boolean;
  /** Adds what it knows of where a problem arose. */
  blame(problem: Problem): Problem;
  /** Takes a problem over, or gives false to let it pass. */
  recover(problem: Problem): boolean;
}
