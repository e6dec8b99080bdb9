import type { Venue } from "@pulse/domain/schemas/venues";

export interface SaveToListSheetProps {
  venue: Venue;
  visible: boolean;
  onClose: () => void;
}

export function SaveToListSheet(_props: SaveToListSheetProps) {
  return null;
}
