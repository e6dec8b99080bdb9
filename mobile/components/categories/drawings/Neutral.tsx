import { Circle, G, Path } from "react-native-svg";

export function Neutral() {
  return (
    <G>
      <Circle cx="50" cy="50" r="21" fill="#FFF6E6" />
      <Circle cx="50" cy="50" r="14" fill="none" stroke="#EBD5B5" strokeWidth="2" />
      <Path
        d="M15 30v11a5 5 0 0010 0V30M20 30v41"
        stroke="#FFF6E6"
        strokeWidth="2.8"
        fill="none"
        strokeLinecap="round"
      />
      <Path d="M82 29c-7 4-8 16-7 24h4.2v18a1.4 1.4 0 002.8 0z" fill="#FFF6E6" />
    </G>
  );
}
