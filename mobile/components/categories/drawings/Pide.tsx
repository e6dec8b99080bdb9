import { Circle, Ellipse, G, Path } from "react-native-svg";

export function Pide() {
  return (
    <G transform="rotate(-32 50 50)">
      <Path
        d="M7 50q5-4 9-5c16-19 52-19 68 0q4 1 9 5q-5 4-9 5c-16 19-52 19-68 0q-4-1-9-5z"
        fill="#F2B45A"
      />
      <Path d="M7 50h86q-5 4-9 5c-16 19-52 19-68 0q-4-1-9-5z" fill="#E9A247" />
      <Path d="M19 50c15-17 47-17 62 0-15 17-47 17-62 0z" fill="#FFE9B8" />
      <G fill="#B3261E">
        <Circle cx="33" cy="50" r="4.4" />
        <Circle cx="67" cy="50" r="4.4" />
      </G>
      <Ellipse cx="50" cy="50" rx="10" ry="8.5" fill="#fff" />
      <Circle cx="50" cy="50" r="4.8" fill="#FFC21F" />
      <G fill="#5E9B32">
        <Ellipse cx="39" cy="43" rx="2.6" ry="1.3" />
        <Ellipse cx="61" cy="57" rx="2.6" ry="1.3" />
        <Ellipse cx="61" cy="43" rx="1.8" ry="1.2" />
        <Ellipse cx="39" cy="57" rx="1.8" ry="1.2" />
      </G>
    </G>
  );
}
