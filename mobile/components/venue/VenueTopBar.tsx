import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/common/Text";
import { BackButton } from "@/components/layout/BackHeader";
import { styles as header } from "@/components/layout/Header.styles";
import { mapColors } from "@/theme/mapColors";
import { styles } from "./VenueDetails.styles";

interface VenueTopBarProps {
  name: string;
  color: string;
  /** False while the bar floats over the picture, and shows only its buttons. */
  isSolid: boolean;
  /** A button on the right. */
  action: ReactNode;
}

export function VenueTopBar({ name, color, isSolid, action }: VenueTopBarProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { sea, ink } = mapColors(color);
  return (
    <View style={[styles.topBar, isSolid && { backgroundColor: sea }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: insets.top, backgroundColor: sea }} />
      <View style={[header.header, styles.apart, !isSolid && styles.seeThrough]}>
        <BackButton />
        {isSolid && (
          <Text aria-hidden variant="title" color={ink} numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
        )}
        {action}
      </View>
    </View>
  );
}
