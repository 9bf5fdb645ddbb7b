import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BookText from 'lucide-react-native/icons/book-text';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Code from 'lucide-react-native/icons/code';
import History from 'lucide-react-native/icons/history';
import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { toolsStrings } from '../../i18n/screens/tools';
import type { ScreenProps } from '../navigation/routes';
import { ListRow, RowGroup, Screen, useStrings } from '../ui';

const TOOLS = [
  ['Converter', ArrowRightLeft],
  ['Memory', Save],
  ['History', History],
  ['Plot', ChartSpline],
  ['Programs', Code],
  ['Manual', BookText],
] as const;

export function ToolsScreen({ navigation }: ScreenProps<'Tools'>): ReactElement {
  const strings = useStrings(toolsStrings);
  return (
    <Screen title={strings.title}>
      <RowGroup>
        {TOOLS.map(([route, icon]) => {
          const [title, subtitle] = strings[route];
          // The tool takes this list's place, so that one step back is the calculator.
          const open = (): void => navigation.replace(route);
          return (
            <ListRow
              key={route}
              chevron
              icon={icon}
              title={title}
              subtitle={subtitle}
              aria-label={title}
              accessibilityHint={subtitle}
              onPress={open}
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
