import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { calculatorStrings } from '../../i18n/screens/calculator';
import { settingsStrings } from '../../i18n/screens/settings';
import { submit } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/reducer';
import { selectCalculator, selectMode } from '../../store/selectors';
import { useControls } from '../calculator/controls';
import { Display } from '../calculator/display/Display';
import { CalculatorKey } from '../calculator/keys/CalculatorKey';
import { SoftMenu } from '../calculator/keys/SoftMenu';
import { LiveCalculator } from '../calculator/LiveCalculator';
import { useLayout } from '../calculator/useLayout';
import { useStatus } from '../calculator/useStatus';
import { size, space, TitleBar, useStrings } from '../ui';

/** What a system keyboard lacks, or hides two layers down. */
const KEYS = ['undo', "' '", '« »', '{ }', 'cmd:→', 'SWAP', 'DROP', 'ENTER'];

const TITLE_AND_KEYS_HEIGHT = 2 * (size.touch + space.sm + space.xs);

function Workspace(): ReactElement {
  const state = useAppSelector(selectCalculator);
  const controls = useControls();
  const { redo } = useStrings(calculatorStrings);
  const home = useLayout();
  const { width, barHeight, keys } = home;
  const layout = useMemo(
    () => ({ ...home, displayWidth: home.width, displayHeight: home.height - home.barHeight - TITLE_AND_KEYS_HEIGHT }),
    [home],
  );
  const keyWidth = (width - space.xxs) / KEYS.length - space.xxs;
  return (
    <>
      <Display bare state={state} status={useStatus()} layout={layout} />
      <SoftMenu
        place={state.menus.rpl}
        variables={state.variables}
        choosing={state.choosingMenu}

        width={width}
        height={barHeight}
        scale={keys.scale}
      />
      <View style={styles.keys}>
        {KEYS.map((id) => (
          <CalculatorKey
            key={id}
            id={id}
            width={keyWidth}
            height={size.touch}
            {...(id === 'undo' && { onHold: controls?.redo, holdName: redo })}
          />
        ))}
      </View>
    </>
  );
}

/** RPL with the whole screen for its stack. The home screen gets its own mode back afterwards. */
export function WorkspaceScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { getState } = useStore<RootState>();

  useEffect(() => {
    const homeMode = selectMode(getState());
    void dispatch(submit({ key: 'mode:rpl' }));
    return () => void dispatch(submit({ key: `mode:${homeMode}` }));
  }, [dispatch, getState]);

  return (
    <LiveCalculator avoidsKeyboard>
      <TitleBar title={useStrings(settingsStrings).workspace} />
      <Workspace />
    </LiveCalculator>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: space.xxs, paddingHorizontal: space.xxs, paddingVertical: space.xs },
});
