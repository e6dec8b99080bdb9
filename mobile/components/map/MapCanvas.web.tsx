import { onDemand } from "@/components/common/onDemand";
import { NoMap } from "./NoMap";
import type { PinMapProps } from "./types";

export const MapCanvas = onDemand<PinMapProps>(
  async () => (await import("./LeafletMap")).LeafletMap,
  { failed: (_retry, { pins }) => <NoMap pins={pins} /> }
);
