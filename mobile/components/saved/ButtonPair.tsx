import { View } from "react-native";
import { Button, type ButtonProps } from "@/components/common/Button";
import { space } from "@/theme/tokens";

const HALF = { flexGrow: 1, flexBasis: 130 };

/** Side by side, the main one on the right. */
export function ButtonPair({ main, other }: { main: ButtonProps; other: ButtonProps }) {
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", gap: space.sm }}>
      <Button variant="outline" style={HALF} {...other} />
      <Button style={HALF} {...main} />
    </View>
  );
}
