import { Circle, Ellipse, G, Path } from "react-native-svg";

export function Dessert() {
  return (
    <G>
      <Ellipse cx="50" cy="72" rx="35" ry="9" fill="#FFF1F6" />
      <Path d="M22 46l28 11v17L22 63z" fill="#D98E2B" />
      <Path d="M78 46L50 57v17l28-11z" fill="#BF7519" />
      <Path d="M22 53l28 11 28-11v4L50 68 22 57z" fill="#6DA83E" />
      <Path d="M22 46l28-13 28 13-28 11z" fill="#F7C566" />
      <G fill="#5E9B32">
        <Circle cx="50" cy="44" r="3" />
        <Circle cx="45" cy="46" r="2" />
        <Circle cx="55" cy="46" r="2.2" />
        <Circle cx="53" cy="41" r="1.6" />
      </G>
    </G>
  );
}
