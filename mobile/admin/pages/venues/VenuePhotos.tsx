import { MAX_PHOTOS_PER_VENUE } from "@pulse/domain/rules/limits";
import { MAX_PHOTO_BYTES, PHOTO } from "@pulse/domain/rules/review";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useRef, type ChangeEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { useStyles } from "@/admin/parts/parts.styles";
import { photoUrl } from "@/api/address";
import { resultOf } from "@/api/result";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { failureText } from "@/i18n/failureText";

const LIMITS = { megabytes: PHOTO.maxMegabytes, photos: MAX_PHOTOS_PER_VENUE };

export function VenuePhotos({ venue }: { venue: Venue }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { api } = useAdmin();
  const picker = useRef<HTMLInputElement>(null);

  /** One after another, so that they keep their order. A file that fails stops no other. */
  async function uploadAll(files: File[]): Promise<string[]> {
    const failed = [];
    for (const file of files) {
      // The server would cut a large upload off, which a browser reports as a lost connection.
      const result =
        file.size > MAX_PHOTO_BYTES
          ? resultOf(413, { reason: "too_large" })
          : await api.venues.addPhoto(venue.id, file);
      if (!result.ok) failed.push(`${file.name}: ${failureText(result.failure)}`);
    }
    return failed;
  }
  const { mutate, isPending, data: problems = [] } = useMutation({ mutationFn: uploadAll });

  function upload({ target }: ChangeEvent<HTMLInputElement>): void {
    mutate([...(target.files ?? [])]);
    // Lets the same file be picked again.
    target.value = "";
  }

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
              act={() => api.venues.removePhoto(venue.id, url)}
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
          loading={isPending}
          disabled={venue.photo_urls.length >= MAX_PHOTOS_PER_VENUE}
          onPress={() => picker.current?.click()}
        />
        <Text variant="caption" tone="muted" style={styles.grow}>
          {t("admin.venues.photoLimits", LIMITS)}
        </Text>
        <input
          ref={picker}
          hidden
          multiple
          type="file"
          accept={PHOTO.types.join()}
          onChange={upload}
        />
      </View>
      {problems.map((problem, index) => (
        <Text key={index} role="alert" variant="caption" tone="danger">
          {problem}
        </Text>
      ))}
    </View>
  );
}
