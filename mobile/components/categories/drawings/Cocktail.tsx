import { Circle, G, Path } from "react-native-svg";

export function Cocktail() {
  return (
    <G>
      <Circle cx="72" cy="29" r="10" fill="#B6E35B" />
      <Circle cx="72" cy="29" r="7" fill="#E2F7A8" />
      <Path d="M23 30h52L51 58v19h12v4H35v-4h12V58z" fill="#EDE7FF" />
      <Path d="M31 35h36L49 55z" fill="#FF7A90" />
      <Path d="M35 19l15 27" stroke="#FFD43B" strokeWidth="2" strokeLinecap="round" />
      <Circle cx="47" cy="41" r="3.6" fill="#B3122E" />
    </G>
  );
}
