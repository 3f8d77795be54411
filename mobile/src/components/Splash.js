import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { Logo } from './Logo';

export function Splash() {
  return (
    <View style={styles.splash}>
      <Logo size={72} />
      <ActivityIndicator color={colors.onBrand} aria-label="Starting" />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, backgroundColor: colors.brand },
});
