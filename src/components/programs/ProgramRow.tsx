import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { Variable } from '../../engine/state';
import { commonStrings } from '../../i18n/screens/common';
import { programsStrings } from '../../i18n/screens/programs';
import { deleteProgram, submit } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useAppNavigation } from '../navigation/routes';
import { useSubmitAtHome } from '../navigation/useSubmitAtHome';
import { ConfirmDialog, IconButton, ListRow, useStrings } from '../ui';
import { SourcePreview } from './SourcePreview';

export function ProgramRow({ program }: { program: Variable }): ReactElement {
  const strings = useStrings(programsStrings);
  const common = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const submitAtHome = useSubmitAtHome();
  const formIsOpen = useAppSelector(({ calculator }) => calculator.form !== null);
  const [deleting, setDeleting] = useState(false);
  const { name, value } = program;

  function run(): void {
    // An open form would take the program as the value of a field.
    if (formIsOpen) dispatch(submit({ key: 'cancel' }));
    submitAtHome({ key: `var:${name}` });
  }

  const buttons = (
    <>
      <IconButton icon={Trash} color="dim" label={strings.deleteOne(name)} onPress={() => setDeleting(true)} />
      <IconButton
        icon={Share}
        color="dim"
        label={strings.exportOne(name)}
        onPress={() => navigation.navigate('ModuleExport', { name })}
      />
      <IconButton icon={Play} fill="highlight" label={strings.run(name)} onPress={run} />
    </>
  );
  return (
    <>
      <ListRow
        title={name}
        aria-label={strings.edit(name)}
        onPress={() => navigation.navigate('ProgramEditor', { name })}
        trailing={buttons}
      >
        <SourcePreview value={value} />
      </ListRow>
      {deleting && (
        <ConfirmDialog
          title={strings.deleteTitle(name)}
          message={strings.deleteMessage}
          label={common.delete}
          onConfirm={() => dispatch(deleteProgram(name))}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
