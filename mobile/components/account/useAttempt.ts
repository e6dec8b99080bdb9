import { useState } from "react";
import type { Failure } from "@/api/result";

/** The state of a request that a button starts: under way, or why it failed. */
export function useAttempt() {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const attempt = async (work: () => Promise<Failure | null>): Promise<void> => {
    setIsBusy(true);
    setFailure(null);
    setFailure(await work());
    setIsBusy(false);
  };
  return { isBusy, failure, attempt };
}
