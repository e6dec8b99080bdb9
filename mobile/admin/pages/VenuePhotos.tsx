import { MAX_PHOTOS_PER_VENUE } from "@pulse/domain/rules/limits";
import { MAX_PHOTO_BYTES, PHOTO } from "@pulse/domain/rules/review";
import type { Venue } from "@pulse/domain/schemas/venues";
import { Image } from "expo-image";
import { useRef, useState, type ChangeEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PHOTO_LIMITS } from "@/admin/data/failureText";
import { review } from "@/admin/data/requests";
import { ActionButton, announce } from "@/admin/parts/ActionButton";
import { useStyles } from "@/admin/parts/parts.styles";
import { photoUrl } from "@/api/client";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { notify } from "@/stores/notices";

export function VenuePhotos({ venue }: { venue: Venue }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const picker = useRef<HTMLInputElement>(null);
  const [isUploading, setIsUploading] = useState(false);
  const path = `/venues/${venue.id}/photos`;

  const upload = async ({ target }: ChangeEvent<HTMLInputElement>) => {
    const file = target.files?.[0];
    // Lets the same file be picked again.
    target.value = "";
    if (!file) return;
    // The server would cut the upload off, which a browser reports as a lost connection.
    if (file.size > MAX_PHOTO_BYTES) {
      return notify({ key: "admin.failure.too_large", values: PHOTO_LIMITS, tone: "error" });
    }
    setIsUploading(true);
    announce(await review.upload(path, file));
    setIsUploading(false);
  };

  return (
    <View style={styles.stack}>
      <View style={styles.line}>
        {venue.photo_urls.map((url, index) => (
          <View key={url} style={styles.field}>
            <Image
              source={{ uri: photoUrl(url) }}
              accessibilityLabel={t("admin.venues.photo", { number: index + 1 })}
              style={styles.photo}
            />
            <ActionButton
              label={t("admin.venues.removePhoto")}
              tone="danger"
              confirm={{
                title: t("admin.venues.removePhotoTitle"),
                message: t("admin.venues.removePhotoBody"),
              }}
              act={() => review.delete(path, { url })}
            />
          </View>
        ))}
      </View>
      <View style={styles.line}>
        <Button
          label={t("admin.venues.upload")}
          icon="cloud-upload-outline"
          variant="outline"
          size="sm"
          loading={isUploading}
          disabled={venue.photo_urls.length >= MAX_PHOTOS_PER_VENUE}
          onPress={() => picker.current?.click()}
        />
        <Text variant="caption" tone="muted" style={styles.grow}>
          {t("admin.venues.photoLimits", PHOTO_LIMITS)}
        </Text>
        <input ref={picker} hidden type="file" accept={PHOTO.types.join()} onChange={upload} />
      </View>
    </View>
  );
}
