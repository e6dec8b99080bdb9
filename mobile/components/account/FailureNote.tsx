import type { Failure } from "@/api/client";
import { Text } from "@/components/common/Text";
import { useFailureText } from "./useFailureText";

export function FailureNote({ failure }: { failure: Failure | null }) {
  const textOf = useFailureText();
  if (!failure) return null;
  return (
    <Text role="alert" tone="danger">
      {textOf(failure)}
    </Text>
  );
}
