import { Circle, G, Path } from "react-native-svg";

export function Seafood() {
  return (
    <G>
      <Path d="M68 46l17-13q-4 13 0 26z" fill="#FF9F6E" />
      <Path d="M37 32q9-13 23-9l-2 13z" fill="#FF9F6E" />
      <Path d="M44 60l10 8 3-11z" fill="#FF9F6E" />
      <Path d="M15 46c13-21 41-21 58 0-17 21-45 21-58 0z" fill="#F2FBFB" />
      <Path d="M15 46c7-11 17-16 28-15.8C54 30.4 65 36 73 46z" fill="#BFE6E8" />
      <Path
        d="M33 36q6 10 0 20"
        stroke="#0F7C86"
        strokeWidth="1.8"
        fill="none"
        strokeLinecap="round"
      />
      <Circle cx="26" cy="43" r="2.2" fill="#123" />
      <Path
        d="M47 39l-3 13M54 40l-3 11M61 42l-2 7"
        stroke="#5FB4BA"
        strokeWidth="1.8"
        strokeLinecap="round"
      />
      <Path
        d="M22 74q4.7-5 9.3 0t9.3 0 9.4 0 9.3 0 9.4 0 9.3 0M31.3 82q4.7-5 9.3 0t9.4 0 9.3 0 9.4 0"
        stroke="#8FDDE2"
        strokeWidth="2.6"
        fill="none"
        strokeLinecap="round"
      />
      <Circle cx="19" cy="31" r="2.6" fill="#8FDDE2" />
      <Circle cx="25" cy="24" r="1.8" fill="#8FDDE2" />
    </G>
  );
}
