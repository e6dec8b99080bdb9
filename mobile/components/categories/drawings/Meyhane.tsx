import { Circle, Ellipse, G, Path } from "react-native-svg";

export function Meyhane() {
  return (
    <G>
      <Path d="M20 24h18l-2 54H22z" fill="#BFD9F5" />
      <Path d="M22.5 38h13L34.2 75H23.8z" fill="#fff" />
      <Ellipse cx="65" cy="73" rx="24" ry="6" fill="#fff" />
      <Path d="M45 61q14-14 30-2l9-7-2 9 2 9-9-7q-16 12-30-2z" fill="#9CC4EC" />
      <Circle cx="52" cy="60" r="1.5" fill="#123" />
      <Path d="M60 57v8M65 57v8" stroke="#1E5FA8" strokeWidth="1.4" strokeLinecap="round" />
      <Path d="M56 40a10 10 0 0020 0z" fill="#FFD43B" />
      <Path d="M66 40v8M66 40l-5 6M66 40l5 6" stroke="#FFF6C8" strokeWidth="1.2" />
    </G>
  );
}
