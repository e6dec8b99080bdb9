import { Screen } from "@/components/layout/Screen";

export function SavedMapScreen() {
  return <Screen />;
}
