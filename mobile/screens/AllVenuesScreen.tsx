import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";

export function AllVenuesScreen() {
  return <Screen header={<BackHeader />}>{null}</Screen>;
}
