import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { IconButton } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Input } from './form/Input';
import { useIsWide } from './useIsWide';

export function SearchField({ label = 'Search', placeholder = label, value, onChange, ...props }) {
  return (
    <Input
      aria-label={label}
      placeholder={placeholder}
      value={value ?? ''}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      left={<Icon name="search" color={colors.textMuted} />}
      right={value ? <IconButton icon="close" label="Clear search" onPress={() => onChange('')} /> : null}
      {...props}
    />
  );
}

/** A search field and filters: one card at a desk, stacked on a phone. */
export function FilterBar({ search, children }) {
  const wide = useIsWide();
  const Box = wide ? Card : View;
  return (
    <Box style={wide ? styles.wide : styles.narrow}>
      {search ? (
        <View style={wide && styles.search}>
          <SearchField {...search} />
        </View>
      ) : null}
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={wide && styles.filter}>
          {child}
        </View>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  narrow: { gap: space.sm },
  wide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', padding: space.md },
  search: { flexGrow: 1, flexBasis: 260 },
  filter: { minWidth: 200, maxWidth: '100%', minHeight: 56, justifyContent: 'center' },
});
