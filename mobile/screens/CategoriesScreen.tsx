import { Screen } from "@/components/layout/Screen";

export function CategoriesScreen() {
  return <Screen />;
}
