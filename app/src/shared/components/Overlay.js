import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createStyles } from '../theme';

/**
 * The scrim behind a sheet or dialog. A press on it, Android's back button and VoiceOver's escape
 * gesture close it.
 *
 * iOS runs one modal transition at a time and drops a second. Never close two nested overlays
 * together, or open one while another closes: change the content of a single sheet.
 */
export function Overlay({ isVisible, label, onClose, style, children }) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.container, style]}
      >
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.scrim} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center' },
}));
