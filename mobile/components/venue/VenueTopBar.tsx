import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/common/Text";
import { BackButton } from "@/components/layout/BackHeader";
import { styles as header } from "@/components/layout/Header.styles";
import { labelColors } from "@/theme/contrast";
import { styles } from "./VenueDetails.styles";

interface VenueTopBarProps {
  name: string;
  color: string;
  /** False while the bar floats over the picture, and shows only its button. */
  isSolid: boolean;
}

export function VenueTopBar({ name, color, isSolid }: VenueTopBarProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { fill, ink } = labelColors(color);
  return (
    <View style={[styles.topBar, isSolid && { backgroundColor: fill }]}>
      {isFocused && <StatusBar style={ink === "#ffffff" ? "light" : "dark"} />}
      <View style={{ height: insets.top, backgroundColor: isSolid ? fill : color }} />
      <View style={[header.header, !isSolid && styles.seeThrough]}>
        <BackButton />
        {isSolid && (
          <Text aria-hidden variant="title" color={ink} numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
        )}
      </View>
    </View>
  );
}
