import { Ellipse, G, Path, Rect } from "react-native-svg";

export function Burger() {
  return (
    <G>
      <Path d="M20 47c0-16 13-25 30-25s30 9 30 25z" fill="#F2B45A" />
      <G fill="#FFF3D6">
        <Ellipse cx="38" cy="34" rx="2.4" ry="1.3" />
        <Ellipse cx="51" cy="30" rx="2.4" ry="1.3" />
        <Ellipse cx="62" cy="36" rx="2.4" ry="1.3" />
        <Ellipse cx="48" cy="39" rx="2.4" ry="1.3" />
      </G>
      <Path d="M17 50q5-5 11 0t11 0 11 0 11 0 11 0 11 0v4H17z" fill="#6DBE57" />
      <Rect x="19" y="54" width="62" height="11" rx="5.5" fill="#5A2E1A" />
      <Path d="M24 54h52L62 63l-9-6-12 7z" fill="#FFD43B" />
      <Path d="M21 67h58v3c0 6-4 9-10 9H31c-6 0-10-3-10-9z" fill="#E9A247" />
    </G>
  );
}
