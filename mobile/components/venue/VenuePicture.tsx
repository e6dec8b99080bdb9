import type { Venue } from "@pulse/domain/schemas/venues";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { photoUrl } from "@/api/address";
import { CategoryArt } from "@/components/categories/CategoryArt";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { radius } from "@/theme/tokens";

interface VenuePictureProps {
  venue: Pick<Venue, "category" | "photo_urls">;
  /** Which of its photos to show. */
  index?: number;
  /** A rounded thumbnail of this width and height. Without it, size the picture through `style`. */
  size?: number;
  /** How much of the picture's shorter side the drawing takes. */
  scale?: number;
  style?: StyleProp<ViewStyle>;
}

/** The venue's photo over its category's drawing, which shows while there is no photo to see. */
export function VenuePicture({ venue, index = 0, size, scale, style }: VenuePictureProps) {
  const category = useCategoryLook(venue.category);
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const url = venue.photo_urls[index];
  const thumbnail = size ? { width: size, height: size, borderRadius: radius.control } : null;
  return (
    <View aria-hidden style={[{ overflow: "hidden" }, thumbnail, style]}>
      <CategoryArt category={category} size={size} scale={scale} style={StyleSheet.absoluteFill} />
      {url !== undefined && url !== brokenUrl && (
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
  );
}
