import { Circle, Ellipse, G, Path } from "react-native-svg";

const TWISTS = Array.from({ length: 9 }, (_, index) => index * 40);

export function Bakery() {
  return (
    <G>
      <Circle cx="50" cy="50" r="24" fill="none" stroke="#E9A247" strokeWidth="17" />
      {TWISTS.map((angle) => (
        <G key={angle} transform={`rotate(${angle} 50 50)`}>
          <Path
            d="M43 19q12 3 11 15"
            stroke="#C2742A"
            strokeWidth="2"
            fill="none"
            strokeLinecap="round"
          />
          <G fill="#FFF6E6">
            <Ellipse cx="55" cy="21.5" rx="1.9" ry="1" />
            <Ellipse cx="58" cy="27" rx="1" ry="1.9" />
            <Ellipse cx="46" cy="27" rx="1.8" ry="1" />
          </G>
        </G>
      ))}
    </G>
  );
}
