import { fireEvent, screen } from "@testing-library/react-native";

export const HIDDEN = { includeHiddenElements: true };

function box(west, south, east, north) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: "MultiPolygon", coordinates: [[ring]] };
}

/** Two districts side by side, around the usual venue. */
export const OUTLINES = {
  Alsancak: box(27.1, 38.39, 27.16, 38.47),
  Çiğli: box(27.16, 38.39, 27.3, 38.47),
};

export function layOut(element, width = 360, height = 500) {
  fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

/** Jest lays nothing out, and a map draws no pin before it knows its size. */
export const layOutMap = () => layOut(screen.getByTestId(/^(street|outline)-map$/));
