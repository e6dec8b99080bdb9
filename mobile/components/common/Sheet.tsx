import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { useStyles } from "./Sheet.styles";
import { Text } from "./Text";

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Takes the close button's place. The footer must then close the sheet. */
  action?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel at the bottom of the screen. Its content scrolls, and is mounted only while it shows. */
export function Sheet({ visible, title, onClose, action, footer, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} placement="flex-end" onDismiss={onClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {action ?? <IconButton icon="close" label={t("common.close")} onPress={onClose} />}
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}
