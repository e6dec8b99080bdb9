import { FAVOURITES_WANTED } from "@pulse/domain/rules/questions";
import { TOP_SIZE } from "@pulse/domain/rules/ranking";
import type { City } from "@pulse/domain/schemas/cities";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { Favourites } from "@/components/known/Favourites";
import { useStillLiked } from "@/components/known/NamedPlaces";
import { useChosenCategory, useUser } from "@/data/hooks";
import { haptics } from "@/platform/haptics";
import { QuestionCard } from "./QuestionCard";

/** A Top 10 with empty places: the chip's, or else any, so that people between them fill all. */
function useShortList(): string | undefined {
  const chosen = useChosenCategory("Discover");
  const [draw] = useState(Math.random);
  const short = useShownCategories().filter(
    ({ ranked_count, venue_count }) => ranked_count < Math.min(TOP_SIZE, venue_count)
  );
  return (short.find(({ slug }) => slug === chosen) ?? short[Math.floor(draw * short.length)])
    ?.name;
}

interface FavouritesCardProps {
  city: City;
  /** From the first tap on the field until the card goes. */
  isTyping: boolean;
  onTyping: (isTyping: boolean) => void;
}

/** "Name a place you love" */
export function FavouritesCard({ city, isTyping, onTyping }: FavouritesCardProps) {
  const { t } = useTranslation();
  const { questions } = useUser().deck;
  const stored = useStore(questions.stored, (state) => state.named);
  const named = useStillLiked(stored.filter((venue) => venue.city === city.slug));
  const list = useShortList();
  const isEnough = named.length >= FAVOURITES_WANTED;
  useEffect(() => () => onTyping(false), [onTyping]);

  function keep(venues: Venue[]): void {
    if (!isEnough && venues.length === FAVOURITES_WANTED) haptics.success();
    questions.stored.setState({ named: venues });
  }
  const close = (isPutOff: boolean) => questions.close(city.slug, "favourites", { isPutOff });
  const done = {
    label: t("questions.favourites.done"),
    variant: isEnough ? "filled" : "outline",
    onPress: () => close(false),
  } as const;
  const progress = isEnough ? "enough" : named.length > 0 ? "some" : "none";

  return (
    <QuestionCard
      testID="favourites-card"
      eyebrow={t(`questions.favourites.progress.${progress}`, {
        named: named.length,
        wanted: FAVOURITES_WANTED,
      })}
      title={t("questions.favourites.title")}
      hint={t(list ? "questions.favourites.shortList" : "questions.favourites.hint", { list })}
      done={named.length > 0 ? done : undefined}
      onNotNow={() => close(true)}
      hasKeyboard={isTyping}
    >
      <Favourites
        size="card"
        city={city}
        named={named}
        onNamed={keep}
        onFocus={() => onTyping(true)}
      />
    </QuestionCard>
  );
}
