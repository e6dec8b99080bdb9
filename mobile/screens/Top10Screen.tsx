import { Screen } from "@/components/layout/Screen";

export function Top10Screen() {
  return <Screen />;
}
