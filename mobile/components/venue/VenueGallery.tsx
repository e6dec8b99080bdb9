import type { Venue } from "@pulse/domain/schemas/venues";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { Tag } from "@/components/common/Tag";
import { useIsShortScreen } from "@/components/common/useIsShortScreen";
import { usePosition } from "@/data/position";
import { styles } from "./VenueGallery.styles";
import { VenuePicture } from "./VenuePicture";

export function VenueGallery({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const pages = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const user = usePosition();
  const isShort = useIsShortScreen();
  const count = venue.photo_urls.length;
  if (count < 2) {
    return (
      <VenuePicture
        venue={venue}
        variant="detail"
        user={user}
        style={isShort ? styles.short : count ? styles.photo : styles.map}
      />
    );
  }
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.photo}>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        role="group"
        tabIndex={0}
        aria-label={t("venue.photos", { name: venue.name })}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setPage(Math.round(nativeEvent.contentOffset.x / (width || 1)))
        }
      >
        {venue.photo_urls.map((url, index) => (
          <VenuePicture
            key={index + url}
            venue={venue}
            variant="page"
            index={index}
            style={[styles.photo, { width }]}
          />
        ))}
      </ScrollView>
      <View style={styles.pager}>
        <Tag label={`${page + 1} / ${count}`} />
        <IconButton
          icon="chevron-forward"
          label={t("venue.nextPhoto")}
          onPress={() => pages.current?.scrollTo({ x: ((page + 1) % count) * width })}
        />
      </View>
    </View>
  );
}
