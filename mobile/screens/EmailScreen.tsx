import { Screen } from "@/components/layout/Screen";

export function EmailScreen() {
  return <Screen />;
}
