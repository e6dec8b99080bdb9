import { Ellipse, G, Path } from "react-native-svg";

export function Manti() {
  return (
    <G>
      {["50 36", "33 47", "67 47"].map((centre) => (
        <G key={centre} transform={`translate(${centre})`}>
          <Path
            d="M0-14c3 6 13 8 13 17 0 7-6 10-13 10S-13 10-13 3c0-9 10-11 13-17z"
            fill="#FFDF9E"
          />
          <Path
            d="M0-9v11M-2-7l-5 8M2-7l5 8"
            stroke="#E9A247"
            strokeWidth="1.6"
            strokeLinecap="round"
          />
        </G>
      ))}
      <Path d="M35 57c0-9 7-13 15-13s15 4 15 13z" fill="#fff" />
      <Path
        d="M41 52q3-6 6-2t6-1 6 3"
        stroke="#D63B2F"
        strokeWidth="2.8"
        fill="none"
        strokeLinecap="round"
      />
      <Ellipse cx="52" cy="44.5" rx="3.2" ry="1.6" fill="#5E9B32" />
      <Path d="M16 56h68c0 12-9 19-21 21v3H37v-3c-12-2-21-9-21-21z" fill="#FFF6E6" />
      <Path
        d="M26 64q4 5 8 0t8 0 8 0 8 0 8 0 8 0"
        stroke="#D63B2F"
        strokeWidth="2.2"
        fill="none"
        strokeLinecap="round"
      />
    </G>
  );
}
