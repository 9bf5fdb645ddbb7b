import { createContext, useContext, useMemo } from 'react';
import type { TextInput } from 'react-native';
import type { Problem } from '../../engine/errors';
import type { Input } from '../../engine/outcome';
import type { Settings } from '../../engine/settings';
import type { PlainRoute } from '../navigation/routes';

/** All that the calculator's parts can ask for. It never changes, so reading it redraws nothing. */
export interface Controls {
  send(input: Input): void;
  press(keyId: string): void;
  redo(): void;
  explain(keyId: string): void;
  changePrimeKey(slot: number): void;
  changeSettings(changes: Partial<Settings>): void;
  pickDenominator(): void;
  open(route: PlainRoute): void;
  openLevel(level: number): void;
  editLevel(level: number): void;
  /** The entry line hands over the field that a hardware keyboard types into. */
  attachField(field: TextInput | null): void;
  /** Lets the field have the focus, until the function that it gives is called. */
  listen(): () => void;
  focusField(): void;
}

/** How the last step went. */
export interface Status {
  readonly problem: Problem | null;
  readonly errorText: string | null;
  readonly messages: readonly string[];
  readonly running: boolean;
}

export const ControlsContext = createContext<Controls | undefined>(undefined);

/** A picture of the calculator has no controls. */
export const useControls = (): Controls | undefined => useContext(ControlsContext);

export function useKeyPress(keyId: string): (() => void) | undefined {
  const controls = useControls();
  return useMemo(() => controls && (() => controls.press(keyId)), [controls, keyId]);
}
