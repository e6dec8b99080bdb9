import { View } from "react-native";
import { MapCanvas } from "./MapCanvas";
import { useStyles } from "./PinMap.styles";
import type { PinMapProps } from "./types";

/** Pins, the user's dot and a route, framed to fit. */
export function PinMap({ style, ...props }: PinMapProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={props.label} style={[styles.frame, style]}>
      <MapCanvas {...props} />
    </View>
  );
}
