import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { countOf } from '../../engine/paged';
import { formatMoment } from '../../i18n/dates';
import { feedStrings } from '../../i18n/screens/feed';
import type { Session } from '../../store/sessions';
import { EmptyState, NewestFirstList, useLocale, useStrings } from '../ui';
import { HelpLineRow } from './HelpLineRow';

export function SessionSteps({ session }: { session: Session | undefined }): ReactElement {
  const strings = useStrings(feedStrings);
  const locale = useLocale();
  if (!session)
    return <EmptyState icon={MessageSquareText} title={strings.emptyTitle} message={strings.emptyMessage} />;
  return (
    <NewestFirstList
      pages={session.lines}
      caption={`${formatMoment(session.startedAt, locale)} · ${strings.steps(countOf(session.lines))}`}
      renderRow={(line, older) => <HelpLineRow line={line} number={older + 1} />}
    />
  );
}
