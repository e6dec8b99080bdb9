import { opinionOf, type VoteKind } from "@pulse/domain/rules/votes";
import type { CitiesAnswer } from "@pulse/domain/schemas/cities";
import { skipToken, useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { App } from "./app";
import type { CategoryTab, Device, Preferences } from "./device";
import { CITIES_KEY } from "./session";
import type { User } from "./user";
import type { Mine } from "./user/mine";

/** The admin has a device too. Only the screens behind the first launch have a user. */
export const DeviceContext = createContext<Device>(null!);
export const AppContext = createContext<App>(null!);
export const UserContext = createContext<User>(null!);

export const useDevice = (): Device => use(DeviceContext);
export const useApp = (): App => use(AppContext);
export const useUser = (): User => use(UserContext);

export const usePreferences = <T>(select: (preferences: Preferences) => T): T =>
  useStore(useDevice().preferences, select);
export const useChosenCity = (): string => usePreferences(({ city }) => city ?? "");
/** A tab's category in the chosen city. Until Top 10 has one of its own, it opens on Discover's. */
export const useChosenCategory = (tab: CategoryTab): string | null =>
  usePreferences(({ city, categoryByCity, top10CategoryByCity }) => {
    const own = tab === "Top10" ? top10CategoryByCity[city ?? ""] : null;
    return own ?? categoryByCity[city ?? ""] ?? null;
  });
export const useIsOnline = (): boolean => useStore(useDevice().isOnline);
export const useSessionStatus = () => useStore(useApp().session.state, ({ status }) => status);

/** The session keeps these fresh, and has them before it has a user. */
export const useCities = () =>
  useQuery<CitiesAnswer>({ queryKey: CITIES_KEY, queryFn: skipToken }).data;

/** The server's copy of the user, with the outbox on top. */
export const useMine = <T>(select: (mine: Mine) => T): T =>
  useStore(useUser().mine, useShallow(select));

export const useMyVote = (venueId: string): VoteKind | null =>
  useMine(({ votes }) => votes.ballots[venueId]?.vote?.kind ?? null);

/** The user's like or skip, also where a save lies over it. */
export const useMyOpinion = (venueId: string): VoteKind | undefined =>
  useMine(({ votes }) => {
    const ballot = votes.ballots[venueId];
    return ballot && opinionOf(ballot)?.kind;
  });

export const useIsSaved = (venueId: string): boolean =>
  useMine(({ saved }) => saved.some(({ id }) => id === venueId));

/** How many of a city's venues the user has voted on, by category slug. */
export const useVotedCounts = (city: string | null): Record<string, number> =>
  useMine(({ votes }) => {
    const counts: Record<string, number> = {};
    for (const { vote, category, ...ballot } of Object.values(votes.ballots)) {
      if (vote && ballot.city === city) counts[category] = (counts[category] ?? 0) + 1;
    }
    return counts;
  });
