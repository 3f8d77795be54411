import { StyleSheet, View } from 'react-native';
import { colors, radius, space, touch } from '../../constants/theme';
import { Value } from './Facts';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const sizeOf = ({ width, flex = 1, align }) => [
  styles.cell,
  width ? { width } : { flex },
  align === 'right' && styles.right,
];

export function Tick({ label, checked, onPress }) {
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={checked} onPress={onPress} style={styles.tick}>
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={26}
        color={checked ? colors.brand : colors.fieldBorder}
      />
    </Touchable>
  );
}

function ColumnTitle({ column, sort, onSort }) {
  const title = <Text variant="label">{column.title}</Text>;
  if (!column.sortable) return <View style={sizeOf(column)}>{title}</View>;
  const direction = sort?.key === column.key ? sort.direction : null;
  return (
    <Touchable
      aria-label={`Sort by ${column.title}`}
      onPress={() => onSort({ key: column.key, direction: direction === 'asc' ? 'desc' : 'asc' })}
      style={sizeOf(column)}
    >
      {title}
      <Icon
        name={{ asc: 'arrow-up', desc: 'arrow-down' }[direction] ?? 'swap-vertical'}
        size={14}
        color={direction ? colors.brand : colors.fieldBorder}
      />
    </Touchable>
  );
}

export function TableHead({ columns, sort, onSort, tick }) {
  return (
    <View style={[styles.row, styles.head]}>
      {tick}
      <View style={styles.cells}>
        {columns.map((column) => (
          <ColumnTitle key={column.key} column={column} sort={sort} onSort={onSort} />
        ))}
      </View>
    </View>
  );
}

export function TableRow({ item, columns, last, selected, tick, onPress }) {
  const cell = (column, index) => (
    <View key={column.key} style={sizeOf(column)}>
      <View style={styles.shrink}>
        <Value
          value={column.render ? column.render(item) : item[column.key]}
          variant={index === 0 ? 'strong' : 'body'}
          color={index === 0 ? colors.brand : undefined}
          align={column.align}
          numberOfLines={2}
        />
      </View>
    </View>
  );
  const Cells = onPress ? Touchable : View;
  // A button may not hold another, so columns of controls sit beside the row's own.
  return (
    <View style={[styles.row, last && styles.last, selected && styles.selected]}>
      {tick}
      <Cells style={styles.cells} {...(onPress && { onPress: () => onPress(item) })}>
        {columns.filter((column) => !column.controls).map(cell)}
      </Cells>
      {columns.filter((column) => column.controls).map((column) => cell(column))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  head: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surfaceMuted,
  },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  selected: { backgroundColor: colors.brandTint },
  cells: { flex: 1, flexDirection: 'row', minHeight: 52, paddingHorizontal: space.sm },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minWidth: 0, padding: space.sm },
  right: { justifyContent: 'flex-end' },
  shrink: { flexShrink: 1 },
  tick: {
    width: touch.min,
    height: touch.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
