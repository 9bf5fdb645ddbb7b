import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { TextInput } from 'react-native';
import { fromEnd } from '../../engine/paged';
import { isQuantity } from '../../engine/value';
import { changeSettings, redo, submit, undo } from '../../store/actions';
import type { useAppDispatch } from '../../store/hooks';
import type { RootState } from '../../store/reducer';
import { selectRunning, selectStack } from '../../store/selectors';
import type { Routes } from '../navigation/routes';
import type { Controls } from './controls';

export type OpenDialog = { type: 'help'; keyId: string } | { type: 'denominator' };

interface Wiring {
  dispatch: ReturnType<typeof useAppDispatch>;
  getState: () => RootState;
  navigation: NativeStackNavigationProp<Routes>;
  openDialog: (dialog: OpenDialog) => void;
}

export function createControls({ dispatch, getState, navigation, openDialog }: Wiring): Controls {
  let field: TextInput | null = null;
  let listening = false;

  function showLevel(route: 'Value' | 'ConstructionKeyboard', level: number): void {
    // By the end of a run, something else may stand on that level.
    if (!selectRunning(getState())) navigation.navigate(route, { level });
  }

  const controls: Controls = {
    send(input) {
      void dispatch(submit(input));
      controls.focusField();
    },
    press(key) {
      if (key === 'undo') dispatch(undo());
      else if (key === 'MEM') controls.open('Memory');
      else if (key === 'HIST') controls.open('History');
      else controls.send({ key });
    },
    redo: () => dispatch(redo()),
    explain: (keyId) => openDialog({ type: 'help', keyId }),
    changePrimeKey: (slot) => navigation.navigate('PrimeKeys', { slot }),
    changeSettings(changes) {
      dispatch(changeSettings(changes));
      controls.focusField();
    },
    pickDenominator: () => openDialog({ type: 'denominator' }),
    open: (route) => navigation.navigate(route),
    openLevel: (level) => showLevel('Value', level),
    editLevel(level) {
      const value = fromEnd(selectStack(getState()), level);
      showLevel(value && isQuantity(value) ? 'ConstructionKeyboard' : 'Value', level);
    },
    attachField(attached) {
      field = attached;
    },
    listen() {
      listening = true;
      controls.focusField();
      return () => {
        listening = false;
        field?.blur();
      };
    },
    focusField() {
      if (listening && navigation.isFocused()) field?.focus();
    },
  };
  return controls;
}
