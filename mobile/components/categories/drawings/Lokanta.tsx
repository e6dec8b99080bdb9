import { Ellipse, G, Path } from "react-native-svg";

export function Lokanta() {
  return (
    <G>
      <Path d="M60 47l14-24" stroke="#E9A247" strokeWidth="4" strokeLinecap="round" />
      <Path
        d="M27 55h-6a4 4 0 000 8h6M73 55h6a4 4 0 010 8h-6"
        stroke="#F2B45A"
        strokeWidth="3"
        fill="none"
      />
      <Path d="M25 48h50v19c0 8-5 12-12 12H37c-7 0-12-4-12-12z" fill="#E58A4A" />
      <Path d="M25 60h50v5H25z" fill="#FFE9B8" />
      <Ellipse cx="50" cy="48" rx="27" ry="7" fill="#FFF6E6" />
      <Ellipse cx="50" cy="48.3" rx="22.5" ry="4.6" fill="#C9381F" />
      <Path d="M60 47l4-7" stroke="#E9A247" strokeWidth="4" strokeLinecap="round" />
      <G fill="#FFE9B8">
        <Ellipse cx="38" cy="48" rx="2.6" ry="1.3" />
        <Ellipse cx="47" cy="50" rx="2.6" ry="1.3" />
        <Ellipse cx="52" cy="46.5" rx="2.4" ry="1.2" />
      </G>
      <Ellipse cx="44" cy="46.3" rx="2.2" ry="1" fill="#7CC85F" />
      <Path
        d="M36 36q-4-5 0-10M45 35q-4-6 0-13M54 36q-4-5 0-10"
        stroke="#F1F5D8"
        strokeWidth="2.4"
        fill="none"
        strokeLinecap="round"
      />
    </G>
  );
}
