import { Screen } from "@/components/layout/Screen";

export function CuratorEditorScreen() {
  return <Screen />;
}
