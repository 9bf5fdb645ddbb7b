import type { ReactElement } from 'react';
import { programOf, type Example } from '../../content/examples/example';
import { exampleStrings } from '../../i18n/screens/examples';
import { editorStrings } from '../../i18n/screens/programs';
import { useSubmitAtHome } from '../navigation/useSubmitAtHome';
import { useProgramArrival } from '../programs/useProgramArrival';
import { Button, useStrings, useToast } from '../ui';

export function StoreButton({ example }: { example: Example }): ReactElement {
  const strings = useStrings(exampleStrings);
  const { saved } = useStrings(editorStrings);
  const toast = useToast();
  const submitAtHome = useSubmitAtHome();
  const { receive, dialog } = useProgramArrival();

  async function store(): Promise<void> {
    const { stored, same } = await receive([programOf(example)]);
    const [name] = [...stored, ...same];
    if (name) toast(saved(name), { label: strings.run, onPress: () => submitAtHome({ key: `var:${name}` }) });
  }

  return (
    <>
      <Button kind="primary" label={strings.store} onPress={store} />
      {dialog}
    </>
  );
}
