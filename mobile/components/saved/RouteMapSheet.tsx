import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { Sheet } from "@/components/common/Sheet";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import { VenueRow } from "@/components/venue/VenueRow";

interface RouteMapSheetProps {
  title: string;
  /** None while the sheet is closed. */
  venues: readonly Venue[];
  stops: readonly Venue[];
  onToggle: (venue: Venue) => void;
  onClose: () => void;
}

/** Pins as rows, which reach those that lie under another and those without room for a name. */
export function RouteMapSheet({ title, venues, stops, onToggle, onClose }: RouteMapSheetProps) {
  const { t } = useTranslation();
  const openVenue = useOpenVenue();
  return (
    <Sheet visible={venues.length > 0} title={title} onClose={onClose}>
      <Card rows>
        {venues.map((venue) => {
          const isStop = stops.some(({ id }) => id === venue.id);
          return (
            <VenueRow
              key={venue.id}
              venue={venue}
              onPress={() => {
                onClose();
                openVenue(venue);
              }}
              actions={
                <IconButton
                  icon={isStop ? "checkmark" : "add"}
                  variant={isStop ? "filled" : "outline"}
                  tone={isStop ? "success" : "neutral"}
                  label={t(isStop ? "venue.pins.removeStop" : "venue.pins.addStop", {
                    name: venue.name,
                  })}
                  onPress={() => onToggle(venue)}
                />
              }
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
