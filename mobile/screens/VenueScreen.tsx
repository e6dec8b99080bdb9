import { Screen } from "@/components/layout/Screen";

export function VenueScreen() {
  return <Screen />;
}
