import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Settings } from '../../engine/settings';
import { fileStamp, formatMoment } from '../../i18n/dates';
import { feedStrings } from '../../i18n/screens/feed';
import { sessionHtml } from '../../services/sessionHtml';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { narrateLine, type Session } from '../../store/sessions';
import { Button, ButtonBar, useServices, useStrings } from '../ui';

function pageOf({ startedAt, lines }: Session, settings: Settings): string {
  const { locale } = settings;
  const strings = feedStrings[locale];
  const steps = lines.flat().map((line) => narrateLine(line, settings));
  const subtitle = `${formatMoment(startedAt, locale)} · ${strings.steps(steps.length)}`;
  return sessionHtml({ locale, title: strings.pdfTitle, subtitle, steps });
}

interface ExportBarProps {
  session: Session;
  /** Another button, to stand before Export PDF. */
  children?: ReactNode;
}

export function ExportBar({ session, children }: ExportBarProps): ReactElement {
  const strings = useStrings(feedStrings);
  const settings = useAppSelector(selectSettings);
  const { exporter } = useServices();
  const [status, setStatus] = useState<'ready' | 'sharing' | 'failed'>('ready');

  async function exportPdf(): Promise<void> {
    setStatus('sharing');
    try {
      await exporter.sharePdf(pageOf(session, settings), `tapestack-${fileStamp(session.startedAt)}.pdf`);
      setStatus('ready');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <ButtonBar error={status === 'failed' ? strings.exportFailed : undefined}>
      {children}
      <Button
        kind="primary"
        icon={Share}
        label={strings.exportPdf}
        disabled={status === 'sharing'}
        onPress={exportPdf}
      />
    </ButtonBar>
  );
}
