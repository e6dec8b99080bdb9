import { fetchVenue } from "@/api/venues";
import { useRead } from "./useRead";

export const useVenue = (id: string) =>
  useRead(["venue", id], (api) => fetchVenue(api, id), { isPrivate: true, isLive: true });
