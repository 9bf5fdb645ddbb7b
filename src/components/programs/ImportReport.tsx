import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { SkippedBlock, SkipReason } from '../../engine/rpl/module';
import type { Locale } from '../../engine/settings';
import { describeProblem } from '../../i18n/problems';
import { commonStrings } from '../../i18n/screens/common';
import { nameFaultStrings, programsStrings } from '../../i18n/screens/programs';
import { Button, Card, space, Text, useAnnouncement, useLocale, useStrings } from '../ui';
import type { Report } from './useModuleImport';

const MOST_LISTED = 50;

function reasonText(reason: SkipReason, locale: Locale): string {
  if (reason.type === 'badName') return nameFaultStrings[locale][reason.fault];
  return reason.type === 'badSource' ? describeProblem(reason.problem, locale) : programsStrings[locale][reason.type];
}

const skipText = ({ line, name, reason }: SkippedBlock, locale: Locale): string =>
  `${programsStrings[locale].atLine(line)}${name && `, ${name}`}: ${reasonText(reason, locale)}`;

function headlineOf(report: Report, locale: Locale): string {
  const strings = programsStrings[locale];
  if (report.type === 'refused') return describeProblem(report.problem, locale);
  if (report.type !== 'read') return strings[report.type];
  return (['stored', 'same', 'declined', 'skipped'] as const)
    .filter((outcome) => outcome === 'stored' || outcome === 'skipped' || report[outcome].length > 0)
    .map((outcome) => strings[outcome](report[outcome].length))
    .join(' · ');
}

export function ImportReport({ report, onClose }: { report: Report; onClose: () => void }): ReactElement {
  const strings = useStrings(programsStrings);
  const common = useStrings(commonStrings);
  const locale = useLocale();
  const { height } = useWindowDimensions();
  const wasRead = report.type === 'read';
  const skipped = wasRead ? report.skipped : [];
  const headline = headlineOf(report, locale);
  useAnnouncement(headline);
  return (
    <Card testID="import-report" title={wasRead ? strings.reportTitle : strings.nothingImported}>
      <ScrollView tabIndex={0} style={{ maxHeight: height / 3 }} contentContainerStyle={styles.lines}>
        <Text role="alert" variant={wasRead ? 'heading' : 'body'}>
          {headline}
        </Text>
        {report.type === 'noBlocks' && <Text variant="mono">{strings.sampleBlock}</Text>}
        {skipped.slice(0, MOST_LISTED).map((block) => (
          <Text key={block.line} variant="caption" color="mark">
            {skipText(block, locale)}
          </Text>
        ))}
        {skipped.length > MOST_LISTED && <Text variant="caption">{strings.more(skipped.length - MOST_LISTED)}</Text>}
      </ScrollView>
      <Button label={common.done} onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
});
