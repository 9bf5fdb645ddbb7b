import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { commonStrings } from '../../i18n/screens/common';
import { IconButton } from './IconButton';
import { useStrings } from './locale';
import { useToast } from './Toast';

interface CopyButtonProps {
  text: string;
  /** The spoken name, where a screen has several. */
  label?: string;
}

export function CopyButton({ text, label }: CopyButtonProps): ReactElement {
  const strings = useStrings(commonStrings);
  const toast = useToast();

  async function copy(): Promise<void> {
    const copied = await setStringAsync(text).catch(() => false);
    toast(copied ? strings.copied : strings.copyFailed);
  }

  return <IconButton icon={Copy} color="dim" label={label ?? strings.copy} onPress={copy} />;
}
