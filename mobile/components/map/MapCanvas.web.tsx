import { onDemand } from "@/components/common/onDemand";
import { OutlineMap } from "./OutlineMap";
import type { PinMapProps } from "./types";

const MovingMap = onDemand<PinMapProps>(async () => (await import("./LeafletMap")).LeafletMap, {
  failed: (_retry, props) => <OutlineMap {...props} />,
});

export const hasStreetMap = (): boolean => false;

export function MapCanvas(props: PinMapProps) {
  return props.interactive === false ? <OutlineMap {...props} /> : <MovingMap {...props} />;
}
