import type { ReactNode } from "react";
import { View } from "react-native";
import { useStyles } from "./AppFrame.styles";

/** Keeps the app a phone's width on tablets and desktops. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.desk}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}
