import { Screen } from "@/components/layout/Screen";

export function ListScreen() {
  return <Screen />;
}
