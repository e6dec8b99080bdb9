import type { UserList } from "@pulse/domain/schemas/lists";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Sheet } from "@/components/common/Sheet";
import { SkeletonRows } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { useShareLink } from "@/components/share/useShareLink";
import { useUser } from "@/data/hooks";

/** Makes the list's link as it opens. Mount it only while it shows. */
export function ShareSheet({ list, onClose }: { list: UserList; onClose: () => void }) {
  const { t } = useTranslation();
  const { lists, device } = useUser();
  const { share, dialog } = useShareLink();
  const { id, title, share_token } = list;
  const [link, setLink] = useState<{ url: string | null } | null>(null);
  const [isStopping, setIsStopping] = useState(false);
  const url = link?.url;

  useEffect(() => {
    if (!link) void lists.share(id).then((made) => setLink({ url: made }));
  }, [lists, id, link]);

  const stop = async () => {
    setIsStopping(true);
    const hasStopped = await lists.stopSharing(id);
    setIsStopping(false);
    if (!hasStopped) return device.notify({ key: "saved.share.stopUnconfirmed", tone: "error" });
    onClose();
    device.notify({ key: "saved.share.stopped" });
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
          <Button
            label={t("saved.share.send")}
            icon="share-outline"
            onPress={() => share(title, url)}
          />
        </>
      ) : null}
      {link && share_token !== null && (
        <Button
          label={t("saved.share.stop")}
          variant="outline"
          tone="danger"
          loading={isStopping}
          onPress={stop}
        />
      )}
      {dialog}
    </Sheet>
  );
}
