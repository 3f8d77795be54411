import { StyleSheet, Text as NativeText } from 'react-native';
import { tones, type } from '../../constants/theme';

const styles = StyleSheet.create(type);

export function Text({ variant = 'body', tone, color = tones[tone]?.text, align, style, ...props }) {
  return <NativeText style={[styles[variant], color && { color }, align && { textAlign: align }, style]} {...props} />;
}
