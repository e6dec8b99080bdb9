import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { pressedLook, space } from "@/theme/tokens";

interface CheckableProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  /** A `Row` that cannot itself be pressed. */
  children: ReactNode;
}

/** Makes a whole row one checkbox. */
export function Checkable({ label, isChecked, onToggle, children }: CheckableProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={({ pressed }) => [
        { flexDirection: "row", alignItems: "center", paddingRight: space.md },
        pressed && pressedLook,
      ]}
    >
      <View style={{ flex: 1 }}>{children}</View>
      <Icon
        name={isChecked ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        tone={isChecked ? "primary" : "muted"}
      />
    </Pressable>
  );
}
