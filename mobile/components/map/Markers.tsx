import { View } from "react-native";
import { Text } from "@/components/common/Text";
import { useStyles } from "./Markers.styles";
import type { Pin } from "./types";

/** A drop that points at the middle of its lower edge. */
export function PinMarker({ pin }: { pin: Pin }) {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={[styles.drop, pin.order !== undefined && styles.chosen]} />
      <View style={styles.face}>
        {pin.order === undefined ? (
          <View style={styles.eye} />
        ) : (
          <Text variant="label" tone="onFill" allowFontScaling={false}>
            {pin.order}
          </Text>
        )}
      </View>
    </View>
  );
}

export function UserDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}
