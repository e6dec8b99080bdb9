import type { Point } from "@pulse/domain/rules/geo";
import type { Venue } from "@pulse/domain/schemas/venues";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { photoUrl } from "@/api/address";
import { CategoryArt } from "@/components/categories/CategoryArt";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { useIsShortScreen } from "@/components/common/useIsShortScreen";
import { isOutlined } from "@/components/map/districtShapes";
import { useSize } from "@/components/map/useSize";
import { useOutlinedDistricts } from "@/data/reads/districts";
import { mapColors } from "@/theme/mapColors";
import { layoutOf, type PictureVariant } from "./pictureLayouts";
import { VenueMap } from "./VenueMap";
import { useStyles } from "./VenuePicture.styles";

interface VenuePictureProps {
  venue: Pick<Venue, "city" | "category" | "district" | "lat" | "lng" | "photo_urls">;
  /** The side of a thumbnail, which is too small for a map. Without it, size the picture through `style`. */
  size?: number;
  variant?: PictureVariant;
  /** Which of its photos to show. */
  index?: number;
  /** Shown as a second dot. */
  user?: Point | null;
  style?: StyleProp<ViewStyle>;
}

/** A venue's photo, or else a map of where it is, or else its category's drawing. */
export function VenuePicture(props: VenuePictureProps) {
  const { venue, size, variant = "card", index = 0, user, style } = props;
  const styles = useStyles();
  const category = useCategoryLook(venue.category);
  const districts = useOutlinedDistricts(venue.city);
  const [mapSize, onLayout] = useSize();
  const [brokenUrl, setBrokenUrl] = useState<string>();

  const url = venue.photo_urls[index];
  const hasPhoto = url !== undefined && url !== brokenUrl;
  const hasMap = !size && !hasPhoto && isOutlined(districts, venue);
  const colors = mapColors(category.color);
  const layout = layoutOf(variant, useIsShortScreen());
  const square = size ? { width: size, height: size } : null;
  const badge = hasMap && layout.badge;
  return (
    <View
      aria-hidden
      testID="venue-picture"
      onLayout={square ? undefined : onLayout}
      style={[square && [square, styles.thumbnail], badge && roomFor(badge), style]}
    >
      <View style={[styles.ground, { backgroundColor: colors.sea }]}>
        {hasMap && mapSize && (
          <VenueMap {...{ venue, districts, colors, layout, user }} size={mapSize} />
        )}
        {!hasMap && (
          <CategoryArt
            category={{ ...category, color: colors.sea }}
            size={size}
            style={StyleSheet.absoluteFill}
          />
        )}
        {hasPhoto && (
          // The key keeps the last venue's photo from showing while this one loads.
          <Image
            key={url}
            testID="venue-photo"
            accessibilityLabel=""
            source={{ uri: photoUrl(url) }}
            contentFit="cover"
            draggable={false}
            onError={() => setBrokenUrl(url)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {badge && (
        <CategoryArt
          category={category}
          size={badge.size}
          style={[
            styles.badge,
            { left: badge.left, bottom: badge.bottom, borderRadius: badge.size / 4 },
          ]}
        />
      )}
    </View>
  );
}

const roomFor = ({ bottom }: { bottom: number }) => ({ marginBottom: Math.max(0, -bottom) });
