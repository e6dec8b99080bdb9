import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { kindOf, ReportSheet, type ReportSubject } from "./ReportSheet";

interface ReportButtonProps {
  subject: ReportSubject;
  startsOpen?: boolean;
}

/** A quiet button for the foot of a venue or a list, with the sheet that it opens. */
export function ReportButton({ subject, startsOpen = false }: ReportButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <>
      <Button
        label={t(`report.${kindOf(subject)}.action`)}
        icon="flag-outline"
        variant="ghost"
        size="sm"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet subject={subject} onClose={() => setIsOpen(false)} />}
    </>
  );
}
