import type { UserList } from "@pulse/domain/schemas/lists";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { RequestFailed } from "@/api/result";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Sheet } from "@/components/common/Sheet";
import { SkeletonRows } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { TermsNote } from "@/components/share/TermsNote";
import { useShareLink } from "@/components/share/useShareLink";
import { useUser } from "@/data/hooks";
import { failureText } from "@/i18n/failureText";

/** Makes the list's link as it opens. Mount it only while it shows. */
export function ShareSheet({ list, onClose }: { list: UserList; onClose: () => void }) {
  const { t } = useTranslation();
  const { lists, device } = useUser();
  const { share, dialog } = useShareLink();
  const { id, title, share_token } = list;
  const {
    mutate: makeLink,
    data: url,
    error,
  } = useMutation<string | null, RequestFailed, string>({ mutationFn: lists.share });
  useEffect(() => makeLink(id), [makeLink, id]);
  const isAnswered = url !== undefined || error !== null;

  const stop = useMutation({
    mutationFn: lists.stopSharing,
    onSuccess(hasStopped) {
      if (!hasStopped) return device.notify({ key: "saved.share.stopUnconfirmed", tone: "error" });
      onClose();
      device.notify({ key: "saved.share.stopped" });
    },
  });

  return (
    <Sheet visible title={t("saved.share.title")} onClose={onClose}>
      {!isAnswered && <SkeletonRows count={1} />}
      {isAnswered && !url && (
        <>
          <Text role="alert" tone="warning">
            {error ? failureText(error.failure) : t("saved.share.offline")}
          </Text>
          {error?.failure.kind !== "refused" && (
            <Button label={t("common.retry")} onPress={() => makeLink(id)} />
          )}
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
          <TermsNote />
        </>
      ) : null}
      {isAnswered && share_token !== null && (
        <Button
          label={t("saved.share.stop")}
          variant="outline"
          tone="danger"
          loading={stop.isPending}
          onPress={() => stop.mutate(id)}
        />
      )}
      {dialog}
    </Sheet>
  );
}
