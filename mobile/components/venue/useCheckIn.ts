import { SECOND } from "@pulse/domain/rules/time";
import type { VenueDetail } from "@pulse/domain/schemas/venues";
import { useMutation } from "@tanstack/react-query";
import { useUser } from "@/data/hooks";

/** The device's clock follows the server's only this closely. */
const CLOCK_SLACK = 10 * SECOND;

/** `latest` is the user's last check-in at the venue, as the server has it. */
export function useCheckIn(venueId: string, latest: VenueDetail["my_check_in"] | undefined) {
  const { checkIn, device } = useUser();
  const attempt = useMutation({ mutationFn: (_startedAt: number) => checkIn(venueId) });
  const { data: problem = null, variables: startedAt = Infinity } = attempt;
  const hasCounted = latest && Date.parse(latest.created_at) > startedAt - CLOCK_SLACK;
  const lostOnlyAnswer = hasCounted && problem?.kind !== "refused";
  return {
    problem: lostOnlyAnswer ? null : problem,
    isPending: attempt.isPending,
    start: () => attempt.mutate(device.now()),
    dismiss: attempt.reset,
  };
}

export type CheckingIn = ReturnType<typeof useCheckIn>;
