import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useIsWide } from './useIsWide';

export function Stack({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: space[gap] }, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap = false, between = false, style, ...props }) {
  return (
    <View style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, between && styles.between, style]} {...props} />
  );
}

/** Equal cells: `columns` across on a phone, `wideColumns` at a desk. */
export function Grid({ columns = 2, wideColumns = 4, children }) {
  const width = `${100 / (useIsWide() ? wideColumns : columns)}%`;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Side by side at a desk, stacked on a phone. */
export function Columns({ always = false, children }) {
  const across = useIsWide() || always;
  return (
    <View style={[styles.columns, across && styles.across]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={across && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
  columns: { gap: space.lg },
  across: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
