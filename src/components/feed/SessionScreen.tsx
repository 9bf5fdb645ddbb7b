import type { ReactElement } from 'react';
import { feedStrings } from '../../i18n/screens/feed';
import { useAppSelector } from '../../store/hooks';
import { selectSessions } from '../../store/sessions';
import type { ScreenProps } from '../navigation/routes';
import { Screen, useStrings } from '../ui';
import { ExportBar } from './ExportBar';
import { SessionSteps } from './SessionSteps';

export function SessionScreen({ route }: ScreenProps<'Session'>): ReactElement {
  const strings = useStrings(feedStrings);
  const session = useAppSelector(selectSessions).find(({ id }) => id === route.params.id);
  return (
    <Screen title={strings.earlierSession} scroll={false} footer={session && <ExportBar session={session} />}>
      <SessionSteps session={session} />
    </Screen>
  );
}
