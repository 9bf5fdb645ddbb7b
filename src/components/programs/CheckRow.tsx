import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../ui';

interface CheckRowProps {
  title: string;
  checked: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function CheckRow({ checked, ...row }: CheckRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={checked}
      aria-label={row.title}
      icon={checked ? SquareCheck : Square}
    />
  );
}
