import type { View } from "@pulse/domain/rules/pulse";
import type { Top10Entry } from "@pulse/domain/schemas/top10";
import { Card } from "@/components/common/Card";
import { NumberOne } from "./NumberOne";
import { RankedRow } from "./RankedRow";

export function RankedVenues({ entries, view }: { entries: readonly Top10Entry[]; view: View }) {
  const [first, ...rest] = entries;
  return (
    <>
      {first && <NumberOne entry={first} view={view} />}
      {rest.length > 0 && (
        <Card rows>
          {rest.map((entry) => (
            <RankedRow key={entry.venue.id} entry={entry} view={view} />
          ))}
        </Card>
      )}
    </>
  );
}
