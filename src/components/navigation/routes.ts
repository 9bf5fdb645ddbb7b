import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Locale } from '../../engine/settings';
import type { GraphSpec } from '../plot/request';

export type Routes = {
  Home: undefined;
  Tools: undefined;
  Converter: undefined;
  Memory: undefined;
  History: undefined;
  Feed: undefined;
  Sessions: undefined;
  Session: { id: string };
  Plot: GraphSpec | undefined;
  Examples: undefined;
  Example: { id: string };
  Programs: undefined;
  ProgramEditor: { name?: string };
  ModuleExport: { name?: string };
  Workspace: undefined;
  Manual: { locale: Locale } | undefined;
  Chapter: { id: string; locale: Locale };
  Settings: undefined;
  PrimeKeys: { slot: number } | undefined;
  Licences: undefined;
  ConstructionKeyboard: { level: number };
  Value: { level: number };
};

/** The routes that can be opened with no parameters. */
export type PlainRoute = { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = (): NativeStackNavigationProp<Routes> => useNavigation();
