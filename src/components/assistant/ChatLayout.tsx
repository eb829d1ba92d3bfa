import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Keeps its last child, the composer, above the keyboard. It must be a direct child of `Screen`. */
export function ChatLayout({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layout}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
