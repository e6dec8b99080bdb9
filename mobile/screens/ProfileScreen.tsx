import { Screen } from "@/components/layout/Screen";

export function ProfileScreen() {
  return <Screen />;
}
