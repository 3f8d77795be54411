import { useState } from 'react';
import { FlatList } from 'react-native';
import { space } from '../../../constants/theme';
import { ActionRow } from '../ActionRow';
import { SearchField } from '../Filters';
import { Sheet } from '../Sheet';
import { EmptyState, Loading } from '../States';
import { toOptions } from '../options';
import { useIsWide } from '../useIsWide';
import { Field, PickerButton } from './Input';
import { bindable } from './bindable';

const SEARCH_FROM = 7;

function matching(options, query) {
  const words = query.toLowerCase().split(/\s+/);
  return options.filter(({ label, detail }) => {
    const text = `${label} ${detail ?? ''}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

/** With `onSearch`, the caller narrows `options` itself, for instance on the server. */
export function PickerSheet({ title, options, value, noneLabel, loading, empty, onSearch, onPick, onClose }) {
  const wide = useIsWide();
  const [query, setQuery] = useState('');
  const searchable = Boolean(onSearch) || options.length >= SEARCH_FROM;
  const found = onSearch ? options : matching(options, query);
  const rows = noneLabel && !query ? [{ value: null, label: noneLabel }, ...found] : found;
  const nothing = query
    ? { icon: 'search', title: 'Nothing matches' }
    : { title: 'Nothing to choose from yet', ...empty };
  return (
    <Sheet title={title} scroll={false} tall={searchable} onClose={onClose}>
      {searchable ? (
        <SearchField
          autoFocus={wide}
          value={query}
          onChange={(text) => {
            setQuery(text);
            onSearch?.(text);
          }}
          onSubmitEditing={() => found.length === 1 && onPick(found[0].value)}
        />
      ) : null}
      <FlatList
        data={rows}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: space.sm }}
        ListEmptyComponent={loading ? <Loading /> : <EmptyState {...nothing} />}
        renderItem={({ item }) => (
          <ActionRow
            title={item.label}
            subtitle={item.detail}
            selected={item.value === (value ?? null)}
            onPress={() => onPick(item.value)}
          />
        )}
      />
    </Sheet>
  );
}

export const SearchPickerField = bindable((props) => {
  const { label, optional, hint, error, value, onChange, disabled, loading, empty, onSearch, style } = props;
  const { placeholder = optional ? 'None' : 'Choose…', clearable = optional } = props;
  const [open, setOpen] = useState(false);
  const options = toOptions(props.options ?? []);
  return (
    <Field {...{ label, optional, hint, error, style }}>
      <PickerButton
        {...{ label, placeholder, disabled }}
        text={options.find((option) => option.value === value)?.label ?? props.valueLabel}
        icon="chevron-down"
        invalid={error}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <PickerSheet
          {...{ options, value, loading, empty, onSearch }}
          title={label}
          noneLabel={clearable ? placeholder : null}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      ) : null}
    </Field>
  );
});
