import { Screen } from "@/components/layout/Screen";

export function HowPulseWorksScreen() {
  return <Screen />;
}
