import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';

import { isQueryTooLong } from './useSearch';
import { Callout } from '../../components/Callout';
import { InputField } from '../../components/InputField';
import { PressableSurface } from '../../components/Surface';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ThemedText } from '../../components/ThemedText';
import { MAX_SEARCH_QUERY_LENGTH } from '../../domain/limits';
import { CONTROL_SIZE, CORNER, SPACE } from '../../theme/tokens';

const PLACEHOLDER = 'Search posts, authors and memos';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

/** The value is never rewritten while the user types, which would end an input method's composition. */
export function SearchField({ query, onChangeQuery, autoFocus }: SearchFieldProps) {
  return (
    <InputField
      label="Search"
      placeholder={PLACEHOLDER}
      icon={Search}
      autoFocus={autoFocus}
      autoCapitalize="none"
      returnKeyType="search"
      value={query}
      hasError={isQueryTooLong(query)}
      onChangeText={onChangeQuery}
    />
  );
}

export function QueryTooLongCallout() {
  return (
    <Callout
      tone="error"
      icon={CircleAlert}
      title="That search is too long."
      message={`Use ${MAX_SEARCH_QUERY_LENGTH} characters or fewer.`}
    />
  );
}

/** Looks like the search field and opens the Search screen. */
export function SearchButton({ onPress }: { onPress: () => void }) {
  return (
    <PressableSurface onPress={onPress} style={styles.button}>
      <ThemedIcon icon={Search} />
      <ThemedText color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
        {PLACEHOLDER}
      </ThemedText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[8],
    paddingTop: 0,
    paddingBottom: 0,
    borderRadius: CORNER.full,
    boxShadow: 'none',
  },
  label: { flex: 1 },
});
