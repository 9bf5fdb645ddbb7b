import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonStrings } from '../../i18n/screens/common';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useStrings } from './locale';
import { TextField } from './TextField';
import { size, space } from './theme';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, query, onChange, style }: SearchFieldProps): ReactElement {
  const { clearSearch } = useStrings(commonStrings);
  return (
    <View style={[styles.field, style]}>
      <TextField
        hideLabel
        label={label}
        placeholder={label}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={[styles.input, query !== '' && styles.besideClear]}
      />
      <View style={styles.glass}>
        <Icon icon={Search} color="dim" size={size.smallIcon} />
      </View>
      {query !== '' && (
        <IconButton icon={X} color="dim" label={clearSearch} onPress={() => onChange('')} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: space.md + size.smallIcon + space.sm },
  besideClear: { paddingRight: size.touch },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
