import type { Point } from "@pulse/domain/rules/geo";
import { divIcon, marker, type Map } from "leaflet";
import { useEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";

interface LeafletMarkerProps {
  map: Map;
  at: Point;
  size: number;
  /** How far down the marker its point is, from 0 to 1. */
  anchor: number;
  zIndexOffset?: number;
  children: ReactNode;
}

/** Lets React draw a marker, so that a venue's name is never handed to Leaflet as HTML. */
export function LeafletMarker(props: LeafletMarkerProps) {
  const { map, at, size, anchor, zIndexOffset = 0, children } = props;
  const { lat, lng } = at;
  const [holder] = useState(() => document.createElement("div"));
  useEffect(() => {
    const icon = divIcon({
      html: holder,
      className: "",
      iconSize: [size, size],
      iconAnchor: [size / 2, size * anchor],
    });
    const options = { icon, zIndexOffset, keyboard: false, interactive: false };
    const placed = marker([lat, lng], options).addTo(map);
    return () => void placed.remove();
  }, [map, holder, lat, lng, size, anchor, zIndexOffset]);
  return createPortal(children, holder);
}
