import type { Venue } from "@pulse/domain/schemas/venues";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { MapCredit } from "@/components/venue/MapCredit";
import { VenueRow } from "@/components/venue/VenueRow";
import { space } from "@/theme/tokens";
import { DragHandle } from "./DragHandle";
import { styles } from "./SortableVenues.styles";

interface SortableVenuesProps {
  venues: Venue[];
  onReorder: (venues: Venue[]) => void;
  onRemove: (venue: Venue) => void;
  /** Scroll with the venues. */
  above?: ReactNode;
  below?: ReactNode;
}

function moved(venues: Venue[], from: number, to: number): Venue[] {
  const others = venues.filter((_, index) => index !== from);
  return [...others.slice(0, to), venues[from]!, ...others.slice(to)];
}

/** Scrolls by itself, so that it can follow a drag past the edge. Put it in a `Screen` that does not. */
export function SortableVenues({ venues, onReorder, onRemove, above, below }: SortableVenuesProps) {
  const { t } = useTranslation();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const move = (from: number, to: number) => {
    if (to !== from && venues[to]) onReorder(moved(venues, from, to));
  };

  const renderVenue = ({ item: venue, index }: { item: Venue; index: number }) => (
    <Card rows>
      <VenueRow
        venue={venue}
        actions={
          <View style={styles.controls}>
            <IconButton
              icon="close"
              variant="ghost"
              label={t("saved.remove", { name: venue.name })}
              onPress={() => onRemove(venue)}
            />
            <DragHandle
              name={venue.name}
              place={index + 1}
              total={venues.length}
              onStep={(step) => move(index, index + step)}
            />
          </View>
        }
      />
    </Card>
  );
  return (
    <Animated.ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {above}
      {venues.length > 0 && (
        <Sortable.Grid
          data={venues}
          renderItem={renderVenue}
          rowGap={space.sm}
          scrollableRef={scrollView}
          customHandle
          // A handle is only ever for dragging, so no movement on it is too quick.
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          overDrag="vertical"
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
        />
      )}
      {below}
      <MapCredit venues={venues} />
    </Animated.ScrollView>
  );
}
