import { useId } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

interface FadeProps {
  color: string;
  /** Shares of the width: solid up to the first, and clear from the second. */
  from: number;
  to?: number;
  style: StyleProp<ViewStyle>;
}

/** Lets what lies under it dissolve into a colour towards the left. */
export function Fade({ color, from, to = 1, style }: FadeProps) {
  const id = useId();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            <Stop offset={from} stopColor={color} />
            <Stop offset={to} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
