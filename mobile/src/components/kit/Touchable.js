import { Pressable } from 'react-native';
import { colors } from '../../constants/theme';

/** The base of every control: a role, and a background that answers to hover and press. */
export function Touchable({
  role = 'button',
  hoverColor = colors.hover,
  pressedColor = colors.pressed,
  disabled,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ hovered, pressed }) => [
        style,
        hovered && !disabled && { backgroundColor: hoverColor },
        pressed && { backgroundColor: pressedColor },
        disabled && { opacity: 0.55 },
      ]}
      {...props}
    />
  );
}
