import { Screen } from "@/components/layout/Screen";

export function CuratorsScreen() {
  return <Screen />;
}
