import Grid3x2 from 'lucide-react-native/icons/grid-3x2';
import Scale from 'lucide-react-native/icons/scale';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { ANGLE_MODES, LOCALES } from '../../engine/settings';
import { calculatorStrings } from '../../i18n/screens/calculator';
import { settingsStrings } from '../../i18n/screens/settings';
import { changeSettings } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import type { ScreenProps } from '../navigation/routes';
import { Card, ListRow, RowGroup, Screen, Segmented, Text, useStrings } from '../ui';
import { DenominatorChoice } from './DenominatorChoice';
import { DigitsChoice } from './DigitsChoice';

const LANGUAGES = LOCALES.map((value) => ({ value, label: settingsStrings[value].languageName }));

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const strings = useStrings(settingsStrings);
  return (
    <Screen title={strings.title}>
      <RowGroup>
        <ListRow chevron icon={Grid3x2} title={strings.primeKeys} onPress={() => navigation.navigate('PrimeKeys')} />
        <ListRow
          chevron
          icon={SquareTerminal}
          title={strings.workspace}
          onPress={() => navigation.navigate('Workspace')}
        />
      </RowGroup>
      <Card title={useStrings(calculatorStrings).denominator}>
        <DenominatorChoice />
      </Card>
      <Card title={strings.digits}>
        <DigitsChoice />
      </Card>
      <Card title={strings.angle}>
        <Segmented
          label={strings.angle}
          options={ANGLE_MODES.map((value) => ({ value, label: strings.angleModes[value] }))}
          value={settings.angle}
          onChange={(angle) => dispatch(changeSettings({ angle }))}
        />
      </Card>
      <Card title={strings.language}>
        <Segmented
          label={strings.language}
          options={LANGUAGES}
          value={settings.locale}
          onChange={(locale) => dispatch(changeSettings({ locale }))}
        />
      </Card>
      <RowGroup>
        <ListRow chevron icon={Scale} title={strings.licences} onPress={() => navigation.navigate('Licences')} />
      </RowGroup>
      <Text variant="caption" color="dim" align="center">
        {strings.privacy}
      </Text>
    </Screen>
  );
}
