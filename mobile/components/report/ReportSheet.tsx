import { VENUE_REPORT_REASONS, type ReportReason } from "@pulse/domain/rules/reports";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { sendReport } from "@/api/reports";
import { dataOf, type RequestFailed } from "@/api/result";
import { FailureNote } from "@/components/account/FailureNote";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { Checkable } from "@/components/common/Checkable";
import { useUser } from "@/data/hooks";
import { newId } from "@/platform/ids";

export type ReportSubject =
  { venue_id: string } | { share_token: string } | { curator_list_id: string };

export const kindOf = (subject: ReportSubject) => ("venue_id" in subject ? "venue" : "list");

const REASONS = { venue: VENUE_REPORT_REASONS, list: ["offensive"] } as const;

/** Its id stays through every attempt, so that one whose answer was lost is not filed again. */
const reportOf = (reason: ReportReason) => ({ reason, action_id: newId() });

/** Mount it only while it shows. */
export function ReportSheet({ subject, onClose }: { subject: ReportSubject; onClose: () => void }) {
  const { t } = useTranslation();
  const { api, device } = useUser();
  const kind = kindOf(subject);
  const [report, setReport] = useState(() => (kind === "list" ? reportOf("offensive") : null));
  const send = useMutation<unknown, RequestFailed, ReturnType<typeof reportOf>>({
    mutationFn: (chosen) => sendReport(api, { ...subject, ...chosen }).then(dataOf),
    onSuccess() {
      onClose();
      device.notify({ key: "report.thanks", tone: "success" });
    },
  });

  const footer = (
    <>
      <FailureNote failure={send.error?.failure ?? null} />
      <Button
        label={t("report.send")}
        disabled={!report}
        loading={send.isPending}
        onPress={() => report && send.mutate(report)}
      />
    </>
  );
  return (
    <Sheet visible title={t(`report.${kind}.title`)} onClose={onClose} footer={footer}>
      <Card rows>
        {REASONS[kind].map((reason) => (
          <Checkable
            key={reason}
            role="radio"
            label={t(`report.reason.${reason}`)}
            isChecked={reason === report?.reason}
            onToggle={() => reason !== report?.reason && setReport(reportOf(reason))}
          >
            <Row title={t(`report.reason.${reason}`)} />
          </Checkable>
        ))}
      </Card>
      <Text variant="caption" tone="muted">
        {t("report.note")}
      </Text>
    </Sheet>
  );
}
