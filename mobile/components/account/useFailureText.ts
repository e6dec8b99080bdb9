import { useTranslation } from "react-i18next";
import { reasonOf, type Failure } from "@/api/client";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import { en } from "@/i18n/strings/account";

/** Says what went wrong with a request, and what to do next. */
export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (failure) => {
    const retryAt = failure.kind === "rate_limited" && failure.refusal.retry_at;
    if (retryAt) return t("account.tooOften", { time: formatMoment(retryAt, language) });
    const reason = reasonOf(failure) ?? failure.kind;
    return t(`account.failure.${reason in en.failure ? reason : "other"}`);
  };
}
