import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors, radius, tones } from '../../constants/theme';

export function Icon({ name, size = 22, color = colors.textSecondary, style }) {
  return <Ionicons name={name} size={size} color={color} style={[{ minWidth: size }, style]} aria-hidden />;
}

export function IconSquare({ name, tone = 'green', size = 44, round = false }) {
  const shape = { width: size, height: size, borderRadius: round ? radius.round : radius.md };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center', backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={Math.round(size / 2)} color={tones[tone].text} />
    </View>
  );
}
