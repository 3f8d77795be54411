import { StyleSheet, View } from 'react-native';
import { ROLES } from '@domain/permissions.js';
import { colors, radius, space, tones } from '../../constants/theme';
import { SyncChip } from '../chrome/SyncChip';
import { YardSwitcher } from '../chrome/YardSwitcher';
import { BrandHeader, Row, Text } from '../kit';

export function HomeHeader({ greeting, user }) {
  return (
    <BrandHeader>
      <Row between>
        <View style={styles.name}>
          <Text variant="secondary" color={colors.onBrandMuted}>
            {greeting}
          </Text>
          <Text variant="title" role="heading" aria-level={1} color={colors.onBrand} numberOfLines={1}>
            {user.name}
          </Text>
        </View>
        <Row style={styles.role}>
          <View style={styles.dot} />
          <Text variant="pill" color={colors.onBrand}>
            {ROLES[user.role].label}
          </Text>
        </Row>
      </Row>
      <Row between style={styles.chips}>
        <YardSwitcher />
        <SyncChip />
      </Row>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  role: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.round, backgroundColor: colors.onBrandFill },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: tones.green.tint },
  chips: { paddingBottom: space.xs },
});
