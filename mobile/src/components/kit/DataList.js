import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Banner } from './Card';
import { Button } from './Button';
import { toggled } from './Chips';
import { Row } from './Layout';
import { FLOATING_BUTTON_ROOM } from './Screen';
import { EmptyState, ErrorState, Loading } from './States';
import { TableHead, TableRow, Tick } from './Table';
import { useIsWide } from './useIsWide';

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
const idOf = (item) => item.id;

function sortedBy(items, column, direction) {
  const valueOf = column.sortValue ?? ((item) => item[column.key]);
  const sign = direction === 'desc' ? -1 : 1;
  return [...items].sort((first, second) => {
    const [a, b] = [valueOf(first), valueOf(second)];
    if (a == null || b == null) return (a == null) - (b == null);
    return sign * (typeof a === 'number' ? a - b : collator.compare(a, b));
  });
}

/** A virtualised list: a table at a desk when it has `columns`, cards otherwise. */
export function DataList(props) {
  const { items, columns, renderCard, onPressRow, keyOf = idOf, labelOf, header, footer } = props;
  const { loading, error, onRetry, empty, hasMore, loadingMore, onLoadMore, selected, onSelect, onSort } = props;
  const wide = useIsWide();
  const table = wide && Boolean(columns);
  const shownColumns = columns?.filter(Boolean);

  const [ownSort, setOwnSort] = useState(props.defaultSort);
  const sortColumn = onSort ? null : shownColumns?.find((column) => column.key === ownSort?.key);
  const rows = useMemo(
    () => (sortColumn ? sortedBy(items ?? [], sortColumn, ownSort.direction) : (items ?? [])),
    [items, sortColumn, ownSort],
  );

  const chosen = new Set(selected);
  const allChosen = chosen.size > 0 && rows.every((item) => chosen.has(keyOf(item)));

  function renderItem({ item, index }) {
    const key = keyOf(item);
    const tick = onSelect ? (
      <Tick
        label={`Select ${labelOf?.(item) ?? `row ${index + 1}`}`}
        checked={chosen.has(key)}
        onPress={() => onSelect(toggled(selected, key))}
      />
    ) : null;
    if (table) {
      const last = index === rows.length - 1;
      return (
        <TableRow {...{ item, last, tick }} columns={shownColumns} selected={chosen.has(key)} onPress={onPressRow} />
      );
    }
    return (
      <Row gap="xs" style={styles.card}>
        {tick}
        <View style={styles.fill}>{renderCard(item, index)}</View>
      </Row>
    );
  }

  const top = (
    <View>
      {header ? <View style={styles.header}>{header}</View> : null}
      {error && rows.length > 0 ? (
        <View style={styles.header}>
          <Banner
            title="This list may be out of date"
            message={error.message}
            action={onRetry && { label: 'Try again', onPress: onRetry }}
          />
        </View>
      ) : null}
      {table && rows.length > 0 ? (
        <TableHead
          columns={shownColumns}
          sort={onSort ? props.sort : ownSort}
          onSort={onSort ?? setOwnSort}
          tick={
            onSelect && (
              <Tick label="Select all" checked={allChosen} onPress={() => onSelect(allChosen ? [] : rows.map(keyOf))} />
            )
          }
        />
      ) : null}
    </View>
  );

  const bottom = (
    <View style={styles.footer}>
      {hasMore ? <Button variant="secondary" title="Load more" loading={loadingMore} onPress={onLoadMore} /> : null}
      {footer}
    </View>
  );

  let nothing = <EmptyState title="Nothing here yet" {...empty} />;
  if (loading) nothing = <Loading />;
  if (error) nothing = <ErrorState error={error} onRetry={onRetry} />;

  return (
    <FlatList
      data={rows}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={renderItem}
      ListHeaderComponent={top}
      ListFooterComponent={bottom}
      ListEmptyComponent={nothing}
      onEndReached={hasMore && !loadingMore && !error ? () => onLoadMore() : undefined}
      initialNumToRender={table ? 20 : 8}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={wide ? styles.wide : styles.narrow}
    />
  );
}

const styles = StyleSheet.create({
  narrow: { flexGrow: 1, padding: space.lg, paddingBottom: FLOATING_BUTTON_ROOM },
  wide: { flexGrow: 1, padding: space.xl },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
  card: { paddingBottom: space.md },
  fill: { flex: 1 },
});
