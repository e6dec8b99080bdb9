import { Circle, G, Path, Rect } from "react-native-svg";

export function Pub() {
  return (
    <G>
      <Path
        d="M64 43h7a7 7 0 017 7v10a7 7 0 01-7 7h-7"
        stroke="#FFF6E6"
        strokeWidth="5"
        fill="none"
      />
      <Rect x="26" y="32" width="40" height="49" rx="6" fill="#FFF6E6" />
      <Rect x="30" y="34" width="32" height="41" rx="3" fill="#F7B32B" />
      <Path
        d="M37 52v16M46 48v20M55 48v20"
        stroke="#FFDF9E"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <G fill="#fff">
        <Circle cx="31" cy="31" r="8" />
        <Circle cx="42" cy="27" r="9" />
        <Circle cx="53" cy="28" r="8" />
        <Circle cx="61" cy="32" r="7" />
        <Path d="M30 30h32v9H41v4a4 4 0 01-8 0v-4h-3z" />
      </G>
    </G>
  );
}
