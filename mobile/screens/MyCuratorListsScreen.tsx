import { Screen } from "@/components/layout/Screen";

export function MyCuratorListsScreen() {
  return <Screen />;
}
