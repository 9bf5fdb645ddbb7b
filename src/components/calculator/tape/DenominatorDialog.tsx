import type { ReactElement } from 'react';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { commonStrings } from '../../../i18n/screens/common';
import { DenominatorChoice } from '../../settings/DenominatorChoice';
import { Dialog, useStrings } from '../../ui';

export function DenominatorDialog({ onClose }: { onClose: () => void }): ReactElement {
  const strings = useStrings(calculatorStrings);
  const { close } = useStrings(commonStrings);
  return (
    <Dialog
      title={strings.denominator}
      message={strings.denominatorHelp}
      actions={[{ label: close, onPress: onClose }]}
      onClose={onClose}
    >
      <DenominatorChoice onChosen={onClose} />
    </Dialog>
  );
}
