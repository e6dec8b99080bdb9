import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useStyles } from "./Dialog.styles";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Its buttons, and any fields, stacked under the message. */
  children: ReactNode;
}

export function Dialog({ visible, title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay visible={visible} label={title} placement="center" onDismiss={onClose}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
          <View style={styles.controls}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
