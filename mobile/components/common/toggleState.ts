import { Platform } from "react-native";

/** Says that a button is on. Browsers allow `aria-selected` on no button, phones know no `aria-pressed`. */
export function toggleState(isOn: boolean): object {
  return Platform.OS === "web" ? { "aria-pressed": isOn } : { "aria-selected": isOn };
}
