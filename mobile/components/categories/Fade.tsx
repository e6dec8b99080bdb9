import { useId } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

interface FadeProps {
  color: string;
  /** The share of the width that stays solid. */
  from: number;
  style: StyleProp<ViewStyle>;
}

/** Lets what lies under it dissolve into a colour towards the left. */
export function Fade({ color, from, style }: FadeProps) {
  const id = useId();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            <Stop offset={from} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
