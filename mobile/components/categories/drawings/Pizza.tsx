import { Circle, Ellipse, G, Path } from "react-native-svg";

export function Pizza() {
  return (
    <G>
      <Path d="M23 32q27-14 54 0L50 86z" fill="#FFD666" />
      <Path
        d="M22 30q28-15 56 0"
        stroke="#E09A45"
        strokeWidth="9"
        fill="none"
        strokeLinecap="round"
      />
      <G fill="#D63B2F">
        <Circle cx="41" cy="41" r="5.5" />
        <Circle cx="59" cy="45" r="5.5" />
        <Circle cx="49" cy="62" r="5" />
      </G>
      <G fill="#3E9B52">
        <Ellipse cx="53" cy="35" rx="3.5" ry="1.8" />
        <Ellipse cx="44" cy="52" rx="3.5" ry="1.8" transform="rotate(35 44 52)" />
      </G>
    </G>
  );
}
