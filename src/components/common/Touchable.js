// The base of every control: a Pressable with a role and pressed and disabled looks.
import { Pressable, StyleSheet } from 'react-native';

export function Touchable({ role = 'button', label, isDisabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
