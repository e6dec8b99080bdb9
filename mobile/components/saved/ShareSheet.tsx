import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Share } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Sheet } from "@/components/common/Sheet";
import { SkeletonRows } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { shareList, stopSharing, type List } from "@/stores/lists";
import { notify } from "@/stores/notices";

/** Many desktop browsers have nothing behind `Share`. */
const canSend = (): boolean => Platform.OS !== "web" || "share" in navigator;

async function send(title: string, url: string): Promise<void> {
  try {
    // Android passes on only the message.
    await Share.share({ title, message: `${title}\n${url}` });
  } catch (error) {
    const wasCancelled = (error as Error).name === "AbortError";
    if (!wasCancelled) notify({ key: "saved.share.copyInstead", tone: "error" });
  }
}

/** Makes the list's link as it opens. Mount it only while it shows. */
export function ShareSheet({ list, onClose }: { list: List; onClose: () => void }) {
  const { t } = useTranslation();
  const { id, title, isShared } = list;
  const [link, setLink] = useState<{ url: string | null } | null>(null);
  const [isStopping, setIsStopping] = useState(false);
  const url = link?.url;

  useEffect(() => {
    if (!link) void shareList(id).then((made) => setLink({ url: made }));
  }, [id, link]);

  const stop = async () => {
    setIsStopping(true);
    const hasStopped = await stopSharing(id);
    setIsStopping(false);
    if (!hasStopped) return notify({ key: "saved.share.stopOffline", tone: "error" });
    onClose();
    notify({ key: "saved.share.stopped" });
  };

  return (
    <Sheet visible title={t("saved.share.title")} onClose={onClose}>
      {!link && <SkeletonRows count={1} />}
      {url === null && (
        <>
          <Text role="alert" tone="warning">
            {t("saved.share.offline")}
          </Text>
          <Button label={t("common.retry")} onPress={() => setLink(null)} />
        </>
      )}
      {url ? (
        <>
          <Text tone="muted">{t("saved.share.explanation")}</Text>
          <Card>
            <Text selectable testID="share-link">
              {url}
            </Text>
          </Card>
          {canSend() && (
            <Button
              label={t("saved.share.send")}
              icon="share-outline"
              onPress={() => send(title, url)}
            />
          )}
        </>
      ) : null}
      {link && isShared && (
        <Button
          label={t("saved.share.stop")}
          variant="outline"
          tone="danger"
          loading={isStopping}
          onPress={stop}
        />
      )}
    </Sheet>
  );
}
