import { useLayoutEffect, useState, type ReactNode } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface OverlayWindowProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

const openModals = new Set<object>();

function NativeModal({ label, onDismiss, children }: OverlayWindowProps) {
  useLayoutEffect(() => {
    const modal = {};
    openModals.add(modal);
    return () => void openModals.delete(modal);
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

function LayerOverModal({ children }: OverlayWindowProps) {
  // A modal puts the keyboard away by itself; this layer would lie under it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/**
 * Shows its children above all else. iOS presents no modal beside another, and of two that close
 * together it can leave one behind that blocks every touch, so there only the first is a modal.
 */
export function OverlayWindow(props: OverlayWindowProps) {
  const [isOverModal] = useState(() => Platform.OS === "ios" && openModals.size > 0);
  return isOverModal ? <LayerOverModal {...props} /> : <NativeModal {...props} />;
}
