import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsScreenLockedContext } from './screen-lock';
import { SPACING, useTheme } from './theme';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer with its content at the bottom. The backdrop and Android's back button call `onClose`. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const { direction } = useTheme();
  const { top } = useSafeAreaInsets();
  if (use(IsScreenLockedContext)) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { direction, paddingTop: top + SPACING.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.6)' },
});
