import { Screen } from "@/components/layout/Screen";

export function SharedListScreen() {
  return <Screen />;
}
