import { Screen } from "@/components/layout/Screen";

export function SearchScreen() {
  return <Screen />;
}
