import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";

export function PlacesYouKnowScreen() {
  return <Screen header={<BackHeader />}>{null}</Screen>;
}
