import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { styles } from "./CategoryArt.styles";
import { drawingOf } from "./drawings";

export interface CategoryArtProps {
  category: { slug: string; color: string };
  /** A thumbnail of this width and height. Without it, size the picture through `style`. */
  size?: number;
  /** How much of the picture's shorter side the drawing takes. */
  scale?: number;
  /** A pale disc behind the drawing. Thumbnails have none. */
  halo?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A category's drawing on its colour. */
export function CategoryArt(props: CategoryArtProps) {
  const { category, size, scale = size ? 1 : 0.8, halo = !size, style } = props;
  const side: DimensionValue = `${scale * 100}%`;
  return (
    <View
      aria-hidden
      style={[styles.ground, { width: size, height: size, backgroundColor: category.color }, style]}
    >
      <View style={[styles.drawing, { width: side, height: side }]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          {halo && <Circle cx="50" cy="50" r="42" fill="#fff" opacity={0.18} />}
          {drawingOf(category.slug)}
        </Svg>
      </View>
    </View>
  );
}
