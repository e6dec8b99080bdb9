import { Circle, G, Path, Rect } from "react-native-svg";

export function Kofte() {
  return (
    <G>
      <Circle cx="50" cy="50" r="33" fill="#FFF6E6" />
      <Circle cx="50" cy="50" r="28" fill="none" stroke="#EBD5B5" strokeWidth="1.4" />
      {["35 47", "49 43", "63 41"].map((centre) => (
        <G key={centre} transform={`translate(${centre}) rotate(-14)`}>
          <Rect x="-6" y="-13" width="12" height="26" rx="6" fill="#8A4722" />
          <Path
            d="M-3-5l6-2M-3 1l6-2M-3 7l6-2"
            stroke="#4A1F0E"
            strokeWidth="1.8"
            strokeLinecap="round"
          />
        </G>
      ))}
      <Path d="M33 65q11 8 24 4q-9 10-20 3q-4-3-4-7z" fill="#5E9B32" />
      <Path d="M34 67l-4-3" stroke="#3F7420" strokeWidth="2" strokeLinecap="round" />
      <Circle cx="64" cy="63" r="6.5" fill="#D63B2F" />
      <Circle cx="64" cy="63" r="3.8" fill="#FF8A70" />
    </G>
  );
}
