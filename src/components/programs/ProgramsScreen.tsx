import Code from 'lucide-react-native/icons/code';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { programsStrings } from '../../i18n/screens/programs';
import { useAppSelector } from '../../store/hooks';
import { selectPrograms } from '../../store/programs';
import type { ScreenProps } from '../navigation/routes';
import { Button, ButtonBar, EmptyState, IconButton, NewestFirstList, Screen, useStrings } from '../ui';
import { ImportReport } from './ImportReport';
import { ProgramRow } from './ProgramRow';
import { useModuleImport } from './useModuleImport';

export function ProgramsScreen({ navigation }: ScreenProps<'Programs'>): ReactElement {
  const strings = useStrings(programsStrings);
  const programs = useAppSelector(selectPrograms);
  const { importClipboard, dialog, report, closeReport } = useModuleImport();
  const create = { label: strings.create, onPress: () => navigation.navigate('ProgramEditor', {}) };
  const any = programs.length > 0;

  const buttons = (
    <ButtonBar>
      <Button label={strings.import} onPress={importClipboard} />
      {any && <Button label={strings.export} onPress={() => navigation.navigate('ModuleExport', {})} />}
    </ButtonBar>
  );
  return (
    <Screen
      title={strings.title}
      scroll={false}
      actions={any && <IconButton icon={Plus} fill="tape" color="onTape" {...create} />}
      footer={report ? <ImportReport report={report} onClose={closeReport} /> : buttons}
    >
      {any && (
        <NewestFirstList
          pages={[programs]}
          caption={strings.howTo}
          renderRow={({ variable }) => <ProgramRow program={variable} />}
        />
      )}
      {!any && !report && (
        <EmptyState icon={Code} title={strings.emptyTitle} message={strings.emptyMessage} action={create} />
      )}
      {dialog}
    </Screen>
  );
}
