import type { VenueFilter } from "@pulse/domain/schemas/review-catalogue";
import { useEffect, useState } from "react";
import { useDirectory } from "@/admin/data/directory";

const PAGE = "#venues";
const LAST_FILTER = "pulse/admin/venues";

/** The address of the Venues page with this filter. */
export function venuesLink(filter: Partial<VenueFilter>): string {
  return `${PAGE}?${new URLSearchParams(Object.entries(filter).filter(([, value]) => value))}`;
}

/** The menu's link names no filter, and leads back to the last one. */
function addressedFilter(): Partial<VenueFilter> {
  const link = location.hash.includes("?") ? location.hash : sessionStorage.getItem(LAST_FILTER);
  return Object.fromEntries(new URLSearchParams(link?.slice(PAGE.length)));
}

/** Kept in the address, so that it outlives a visit to another page, Back and a reload. */
export function useVenueFilter(): [VenueFilter, (filter: VenueFilter) => void] {
  const { cityChoices, categoryChoices } = useDirectory();
  const [wanted, setWanted] = useState(addressedFilter);
  const filter = {
    ...wanted,
    city: (cityChoices.find(({ value }) => value === wanted.city) ?? cityChoices[0]!).value,
    category: categoryChoices.find(({ value }) => value === wanted.category)?.value,
  };
  const link = venuesLink(filter);
  useEffect(() => {
    sessionStorage.setItem(LAST_FILTER, link);
    history.replaceState(null, "", link);
  }, [link]);
  return [filter, setWanted];
}
