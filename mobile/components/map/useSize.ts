import type { Size } from "@pulse/domain/rules/map-frame";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's size once it is laid out. A screen under another has none, and keeps its last. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    if (width && height && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  };
  return [size, onLayout];
}
