import { createElement, type ComponentType, type ReactElement } from "react";
import { Breakfast } from "./Breakfast";
import { Burger } from "./Burger";
import { Cafe } from "./Cafe";
import { Cocktail } from "./Cocktail";
import { Dessert } from "./Dessert";
import { Kebab } from "./Kebab";
import { Kofte } from "./Kofte";
import { Lokanta } from "./Lokanta";
import { Meyhane } from "./Meyhane";
import { Neutral } from "./Neutral";
import { Pide } from "./Pide";
import { Pizza } from "./Pizza";
import { Seafood } from "./Seafood";

const DRAWINGS = new Map<string, ComponentType>([
  ["burger", Burger],
  ["breakfast", Breakfast],
  ["kebab", Kebab],
  ["pizza", Pizza],
  ["cafe", Cafe],
  ["meyhane", Meyhane],
  ["dessert", Dessert],
  ["cocktail", Cocktail],
  ["seafood", Seafood],
  ["pide", Pide],
  ["kofte", Kofte],
  ["lokanta", Lokanta],
]);

/** Shapes on a 100 by 100 grid. A category that this release does not know gets a plate. */
export function drawingOf(slug: string): ReactElement {
  return createElement(DRAWINGS.get(slug) ?? Neutral);
}
