import { Ellipse, G, Path, Rect } from "react-native-svg";

export function Cafe() {
  return (
    <G>
      <Path d="M66 49h5a9 9 0 010 18h-8" fill="none" stroke="#FFF6E6" strokeWidth="4.5" />
      <Path d="M26 44h42v10c0 13-8 21-21 21s-21-8-21-21z" fill="#FFF6E6" />
      <Ellipse cx="47" cy="44" rx="21" ry="5" fill="#fff" />
      <Ellipse cx="47" cy="44.5" rx="17.5" ry="3.3" fill="#3D2213" />
      <Path
        d="M28 57q4.75 5 9.5 0t9.5 0 9.5 0 9.5 0"
        stroke="#0a7ea4"
        strokeWidth="2.4"
        fill="none"
      />
      <Rect x="18" y="75" width="60" height="5" rx="2.5" fill="#EBD5B5" />
      <Path
        d="M39 34q-4-5 0-10M48 33q-4-6 0-13M57 34q-4-5 0-10"
        stroke="#EBD5B5"
        strokeWidth="2.4"
        fill="none"
        strokeLinecap="round"
      />
    </G>
  );
}
