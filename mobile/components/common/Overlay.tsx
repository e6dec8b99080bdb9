import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { OverlayWindow } from "./OverlayWindow";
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
    <OverlayWindow label={label} onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        // Flattened away on a phone, this view would cover the dismissing layer and swallow its taps.
        collapsable={false}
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
    </OverlayWindow>
  );
}
