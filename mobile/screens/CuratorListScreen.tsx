import { Screen } from "@/components/layout/Screen";

export function CuratorListScreen() {
  return <Screen />;
}
