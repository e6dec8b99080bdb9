import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { ToastHost } from "./ToastHost";

interface OverlayProps {
  visible: boolean;
  label: string;
  placement: "center" | "flex-end";
  /** Called by a tap outside, Escape and Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The dimmed layer under sheets and dialogs. */
export function Overlay({ visible, label, placement, onDismiss, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          alignItems: "center",
          justifyContent: placement,
          paddingTop: insets.top + space.xl,
          backgroundColor: colors.scrim,
        }}
      >
        {children}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
        />
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}
