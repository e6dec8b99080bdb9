import { Circle, G, Path, Rect } from "react-native-svg";

export function Restaurant() {
  return (
    <G>
      <Circle cx="50" cy="32" r="5" fill="#F2B45A" />
      <Path d="M20 66a30 31 0 0160 0z" fill="#FFF6E6" />
      <Path d="M50 35a30 31 0 0130 31H68c0-14-6-26-18-31z" fill="#EBD5B5" />
      <Path
        d="M28 58q2-11 12-15"
        stroke="#F2B45A"
        strokeWidth="2.6"
        fill="none"
        strokeLinecap="round"
      />
      <Rect x="13" y="65" width="74" height="6" rx="3" fill="#F2B45A" />
      <Path d="M24 71h52l-5 6H29z" fill="#E9A247" />
      <Path
        d="M73 21l2 6 6 2-6 2-2 6-2-6-6-2 6-2zM25 28l1.3 3.7L30 33l-3.7 1.3L25 38l-1.3-3.7L20 33l3.7-1.3z"
        fill="#FFE9B8"
      />
    </G>
  );
}
