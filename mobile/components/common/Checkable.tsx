import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { pressedLook, space } from "@/theme/tokens";

interface CheckableProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  role?: "checkbox" | "radio";
  /** A `Row` that cannot itself be pressed. */
  children: ReactNode;
}

/** Makes a whole row one checkbox. */
export function Checkable({
  label,
  isChecked,
  onToggle,
  role = "checkbox",
  children,
}: CheckableProps) {
  // In a browser, `Pressable` answers the space bar only as a button.
  const spaceBar = Platform.select<object>({
    web: {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " ") return;
        event.preventDefault();
        onToggle();
      },
    },
  });
  return (
    <Tappable
      {...spaceBar}
      role={role}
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
    </Tappable>
  );
}
