import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LICENCES, type Licence } from '../../content/licences';
import { licenceStrings } from '../../i18n/screens/licences';
import { cardList, CardRow, ListRow, Screen, space, Text, useStrings } from '../ui';

/** Licence files are wrapped for a terminal, which is wider than a phone. */
const unwrapped = (text: string): string => text.replace(/(?<=\S) *\n *(?=\S)/g, ' ').replace(/^ +/gm, '');

function LicenceRow({ name, licence, text }: Licence): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={open ? ChevronDown : ChevronRight}
        title={name}
        subtitle={licence}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Text selectable variant="caption" style={styles.text}>
          {unwrapped(text)}
        </Text>
      )}
    </>
  );
}

export function LicencesScreen(): ReactElement {
  const strings = useStrings(licenceStrings);
  return (
    <Screen title={strings.title} scroll={false}>
      <FlatList
        data={LICENCES}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <CardRow index={index} count={LICENCES.length}>
            <LicenceRow {...item} />
          </CardRow>
        )}
        contentContainerStyle={cardList}
        ListHeaderComponent={
          <Text variant="caption" color="dim" align="center" style={styles.text}>
            {strings.about}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
