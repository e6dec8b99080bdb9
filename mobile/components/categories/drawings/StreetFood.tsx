import { Circle, G, Path, Rect } from "react-native-svg";

export function StreetFood() {
  return (
    <G>
      <Path d="M27 34v22M71 34v22" stroke="#EBD5B5" strokeWidth="3" />
      <Path
        d="M27 19h44l8 14a6 6 0 01-12 0 6 6 0 01-12 0 6 6 0 01-12 0 6 6 0 01-12 0 6 6 0 01-12 0z"
        fill="#FFF6E6"
      />
      <Path
        d="M27 19h8.8L31 33a6 6 0 01-12 0zM44.6 19h8.8L55 33a6 6 0 01-12 0zM62.2 19H71l8 14a6 6 0 01-12 0z"
        fill="#E5483A"
      />
      <Rect x="33" y="45" width="22" height="9" rx="4.5" fill="#E9A247" />
      <Path d="M39 46v7M44 46v7M49 46v7" stroke="#A8501E" strokeWidth="1.6" strokeLinecap="round" />
      <Path d="M57 54a5.5 6.5 0 0111 0z" fill="#FFD43B" />
      <Path d="M75 58h7l4-5" stroke="#EBD5B5" strokeWidth="3" fill="none" strokeLinecap="round" />
      <Path d="M67 72v10" stroke="#EBD5B5" strokeWidth="3" strokeLinecap="round" />
      <Rect x="23" y="55" width="52" height="18" rx="3" fill="#E5483A" />
      <Rect x="20" y="53" width="58" height="5" rx="2.5" fill="#FFF6E6" />
      <Circle cx="39" cy="73" r="10" fill="#FFF6E6" />
      <Circle cx="39" cy="73" r="6.5" fill="#F2B45A" />
      <Circle cx="39" cy="73" r="2.2" fill="#8A4722" />
    </G>
  );
}
