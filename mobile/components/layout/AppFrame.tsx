import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsLandscape } from "@/components/common/useIsLandscape";
import { useStyles } from "./AppFrame.styles";

/** Keeps the app a phone's width on tablets and desktops. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  return (
    <View style={styles.desk}>
      <View role="main" style={[styles.column, isLandscape && styles.sideways]}>
        {children}
      </View>
    </View>
  );
}
