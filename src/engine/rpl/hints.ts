export type NeededKind =
  | 'quantity'
  | 'real'
  | 'whole'
  | 'unit'
  | 'string'
  | 'list'
  | 'sequence'
  | 'program'
  | 'algebraic'
  | 'name'
  | 'composite';

type SyntaxHint =
  | { code: 'neverClosed'; opener: string; closer: string }
  | { code: 'outOfPlace'; word: string }
  | { code: 'notAWord'; word: string }
  | { code: 'commaInNumber' }
  | { code: 'nameRule' }
  | { code: 'reservedName'; name: string }
  | { code: 'localsForm' }
  | { code: 'counterForm' }
  | { code: 'sumForm' }
  | { code: 'operatorMissing' }
  | { code: 'operandMissing' }
  | { code: 'notInAlgebraic'; name: string }
  | { code: 'callTakes'; name: string; count: number }
  | { code: 'unitOrName'; name: string }
  | { code: 'oneObject' };

type ArgumentHint =
  | { code: 'needsLevels'; count: number }
  | { code: 'needsKind'; kind: NeededKind }
  | { code: 'needsAtLeast'; least: number }
  | { code: 'needsBetween'; least: number; most: number }
  | { code: 'needsLikeKinds' }
  | { code: 'needsEqualLists' }
  | { code: 'needsContents' }
  | { code: 'needsListCount' };

type RunHint =
  | { code: 'nameHasNoValue'; name: string }
  | { code: 'notAFunction'; name: string }
  | { code: 'onlyLocal'; name: string }
  | { code: 'oneResult' }
  | { code: 'equationAsTest' }
  | { code: 'outsideDosubs' };

export type RplHint = SyntaxHint | ArgumentHint | RunHint;
