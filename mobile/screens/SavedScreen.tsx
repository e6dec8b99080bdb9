import { Screen } from "@/components/layout/Screen";

export function SavedScreen() {
  return <Screen />;
}
