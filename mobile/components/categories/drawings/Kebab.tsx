import { Circle, G, Path, Rect } from "react-native-svg";

export function Kebab() {
  return (
    <G>
      {["-10 -4", "10 4"].map((shift) => (
        <G key={shift} transform={`translate(${shift}) rotate(38 50 50)`}>
          <Path d="M50 14v72" stroke="#F3E9DC" strokeWidth="2.5" strokeLinecap="round" />
          <Circle cx="50" cy="88" r="3.5" fill="none" stroke="#F3E9DC" strokeWidth="2" />
          <Rect x="42" y="21" width="16" height="13" rx="4" fill="#5A2412" />
          <Rect x="43" y="35" width="14" height="6" rx="3" fill="#7CC85F" />
          <Rect x="42" y="42" width="16" height="13" rx="4" fill="#6B2C15" />
          <Rect x="43" y="56" width="14" height="6" rx="3" fill="#FFD9A8" />
          <Rect x="42" y="63" width="16" height="13" rx="4" fill="#5A2412" />
        </G>
      ))}
    </G>
  );
}
