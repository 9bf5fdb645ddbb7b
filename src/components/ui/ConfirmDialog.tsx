import type { ReactElement } from 'react';
import { commonStrings } from '../../i18n/screens/common';
import { Dialog } from './Dialog';
import { useStrings } from './locale';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** The words on the button that goes ahead. */
  label: string;
  onConfirm: () => void;
  /** Called for either answer. */
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({ label, onConfirm, onClose, ...words }: ConfirmDialogProps): ReactElement {
  const strings = useStrings(commonStrings);

  function confirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      {...words}
      onClose={onClose}
      actions={[
        { label: strings.cancel, onPress: onClose },
        { label, kind: 'danger', onPress: confirm },
      ]}
    />
  );
}
