import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` with the app's pressed and disabled appearance. Its default role is `button`. */
export function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      // The default on a phone. react-native-web would delay the pressed appearance.
      delayPressIn={0}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
