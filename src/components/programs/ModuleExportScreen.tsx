import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { attempt } from '../../engine/errors';
import { writeModule } from '../../engine/rpl/module';
import { fileStamp } from '../../i18n/dates';
import { describeProblem } from '../../i18n/problems';
import { commonStrings } from '../../i18n/screens/common';
import { programsStrings } from '../../i18n/screens/programs';
import { useAppSelector } from '../../store/hooks';
import { selectPrograms } from '../../store/programs';
import type { VariableRecord } from '../../store/records';
import type { ScreenProps } from '../navigation/routes';
import { Button, ButtonBar, NewestFirstList, Screen, useLocale, useServices, useStrings, useToast } from '../ui';
import { CheckRow } from './CheckRow';
import { SourcePreview } from './SourcePreview';

export function ModuleExportScreen({ navigation, route }: ScreenProps<'ModuleExport'>): ReactElement {
  const strings = useStrings(programsStrings);
  const common = useStrings(commonStrings);
  const locale = useLocale();
  const { exporter } = useServices();
  const toast = useToast();
  const records = useAppSelector(selectPrograms);
  const allNames = records.map(({ variable }) => variable.name);
  const [chosen, setChosen] = useState(() => new Set(route.params.name ? [route.params.name] : allNames));
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const hasAll = chosen.size === records.length;

  async function send(deliver: (text: string) => Promise<void>, failure: string): Promise<void> {
    const programs = records.flatMap(({ variable }) => (chosen.has(variable.name) ? variable : [])).reverse();
    const { result: text, problem } = attempt(() => writeModule(programs));
    setError(problem && describeProblem(problem, locale));
    if (problem) return;
    setBusy(true);
    await deliver(text).catch(() => setError(failure));
    setBusy(false);
  }

  async function copy(text: string): Promise<void> {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
    toast(strings.copied(chosen.size));
    navigation.goBack();
  }

  const share = (text: string): Promise<void> => exporter.shareText(text, `tapestack-${fileStamp(Date.now())}.txt`);

  function toggle(name: string): void {
    const next = new Set(chosen);
    if (!next.delete(name)) next.add(name);
    setChosen(next);
  }

  const renderRow = ({ variable: { name, value } }: VariableRecord): ReactElement => (
    <CheckRow title={name} checked={chosen.has(name)} onPress={() => toggle(name)}>
      <SourcePreview value={value} />
    </CheckRow>
  );

  const disabled = busy || chosen.size === 0;
  return (
    <Screen
      title={strings.export}
      scroll={false}
      actions={
        <Button
          label={hasAll ? strings.chooseNone : strings.chooseAll}
          onPress={() => setChosen(new Set(hasAll ? [] : allNames))}
        />
      }
      footer={
        <ButtonBar error={error}>
          <Button icon={Copy} label={common.copy} disabled={disabled} onPress={() => send(copy, strings.copyFailed)} />
          <Button
            kind="primary"
            icon={Share}
            label={common.share}
            disabled={disabled}
            onPress={() => send(share, strings.shareFailed)}
          />
        </ButtonBar>
      }
    >
      <NewestFirstList pages={[records]} caption={strings.chosen(chosen.size)} renderRow={renderRow} />
    </Screen>
  );
}
