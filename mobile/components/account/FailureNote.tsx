import type { Failure } from "@/api/result";
import { Text } from "@/components/common/Text";
import { failureText } from "@/i18n/failureText";

export function FailureNote({ failure }: { failure?: Failure | null }) {
  if (!failure) return null;
  return (
    <Text role="alert" tone="danger">
      {failureText(failure)}
    </Text>
  );
}
