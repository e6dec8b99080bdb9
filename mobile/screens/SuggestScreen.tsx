import { Screen } from "@/components/layout/Screen";

export function SuggestScreen() {
  return <Screen />;
}
