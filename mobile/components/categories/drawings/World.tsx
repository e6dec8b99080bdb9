import { Circle, G, Path } from "react-native-svg";

export function World() {
  return (
    <G>
      <Path d="M26 26l58-9M26 31l59-3" stroke="#E9A247" strokeWidth="3" strokeLinecap="round" />
      <Path
        d="M36 23q3 8 0 15t0 14M42 22q3 9 0 16t0 14M48 21q3 9 0 17t0 14"
        stroke="#FFDF9E"
        strokeWidth="3.2"
        fill="none"
        strokeLinecap="round"
      />
      <Path d="M23 53c3-9 14-9 20-7s13 2 15 7z" fill="#FFDF9E" />
      <Path d="M68 52q0-11 11-13q2 9-4 13z" fill="#7CC85F" />
      <Circle cx="63" cy="51" r="8.5" fill="#fff" />
      <Circle cx="63" cy="50" r="4.2" fill="#FFC21F" />
      <Path d="M19 52h62c0 13-8 22-19 25v4H38v-4c-11-3-19-12-19-25z" fill="#FFF6E6" />
      <Path d="M20 59h60l-2.5 6h-55z" fill="#E5483A" />
    </G>
  );
}
