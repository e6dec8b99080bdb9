import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Awaiting } from "@/components/common/Awaiting";
import { RowList } from "@/components/common/RowList";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Text } from "@/components/common/Text";
import { MoreVenues } from "@/components/search/MoreVenues";
import { useSearchOrigin } from "@/components/search/useSearchOrigin";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { RankTag } from "@/components/venue/RankTag";
import { VenueRow } from "@/components/venue/VenueRow";
import { useChosenCity } from "@/data/hooks";
import { useAskPosition } from "@/data/position";
import { useVenueSearch } from "@/data/reads/search";
import type { Fix } from "@/platform/location";

const ORDERS = ["nearest", "ranked"] as const;
type Order = (typeof ORDERS)[number];

/** Every venue of a category: nearest first once location is allowed, and otherwise best ranked. */
export function WholeCategory({ category }: { category: string }) {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const askPosition = useAskPosition();
  const [wanted, setWanted] = useState<Order>("nearest");
  const [asked, setAsked] = useState<Fix["status"] | "locating">();
  const near = wanted === "nearest" ? origin : undefined;
  const city = useChosenCity();
  const search = useVenueSearch({ city, category, ...(near ? { near } : { order: "rank" }) });
  const venues = search.data ?? [];

  async function choose(order: Order): Promise<void> {
    setWanted(order);
    if (order === "ranked" || origin) return;
    setAsked("locating");
    setAsked((await askPosition()).status);
  }

  const header = (
    <>
      <SegmentedControl
        label={t("top10.orderLabel")}
        options={ORDERS.map((value) => ({ value, label: t(`top10.order.${value}`) }))}
        value={near ? "nearest" : "ranked"}
        onChange={(order) => void choose(order)}
      />
      {!origin && asked && asked !== "found" && (
        <Text role="status" variant="caption" tone={asked === "locating" ? "muted" : "warning"}>
          {t(`top10.position.${asked}`)}
        </Text>
      )}
    </>
  );
  return (
    <RowList
      groups={[{ key: category, data: venues }]}
      renderRow={(venue) => (
        <VenueRow
          venue={venue}
          withCategory={false}
          trailing={<RankTag ranks={venue.ranks} beyondTop />}
        />
      )}
      header={header}
      footer={
        <>
          {search.data ? <MoreVenues search={search} /> : <Awaiting read={search} rows={7} />}
          <OsmCredit venues={venues} />
        </>
      }
      onEndReached={() => {
        if (search.hasNextPage && !search.isFetching && !search.isError)
          void search.fetchNextPage();
      }}
    />
  );
}
