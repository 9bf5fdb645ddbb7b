import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { feedStrings } from '../../i18n/screens/feed';
import { endSession } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import type { ScreenProps } from '../navigation/routes';
import { Button, IconButton, Screen, useStrings, useToast } from '../ui';
import { ExportBar } from './ExportBar';
import { SessionSteps } from './SessionSteps';
import { useSessions } from './useSessions';

export function FeedScreen({ navigation }: ScreenProps<'Feed'>): ReactElement {
  const strings = useStrings(feedStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { current } = useSessions();

  function startNewSession(): void {
    dispatch(endSession());
    toast(strings.sessionKept);
  }

  return (
    <Screen
      title={strings.title}
      scroll={false}
      actions={<IconButton icon={Archive} label={strings.earlier} onPress={() => navigation.navigate('Sessions')} />}
      footer={
        current && (
          <ExportBar session={current}>
            <Button label={strings.newSession} onPress={startNewSession} />
          </ExportBar>
        )
      }
    >
      <SessionSteps session={current} />
    </Screen>
  );
}
