import { useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSessions, type Session } from '../../store/sessions';
import { openSessionId } from '../../store/slices/feed';

/** The session in progress when the screen opened, if there was one, and the others. */
export function useSessions(): { current: Session | undefined; earlier: Session[] } {
  const [openedAt] = useState(Date.now);
  const sessions = useAppSelector(selectSessions);
  const currentId = useAppSelector(({ feed }) => openSessionId(feed, openedAt));
  return {
    current: sessions.find(({ id }) => id === currentId),
    earlier: sessions.filter(({ id }) => id !== currentId),
  };
}
