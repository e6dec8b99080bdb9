import { createElement, type ComponentType, type ReactElement } from "react";
import { Bakery } from "./Bakery";
import { Breakfast } from "./Breakfast";
import { Burger } from "./Burger";
import { Cafe } from "./Cafe";
import { Cocktail } from "./Cocktail";
import { Dessert } from "./Dessert";
import { Kebab } from "./Kebab";
import { Kofte } from "./Kofte";
import { Lokanta } from "./Lokanta";
import { Manti } from "./Manti";
import { Meyhane } from "./Meyhane";
import { Neutral } from "./Neutral";
import { Pide } from "./Pide";
import { Pizza } from "./Pizza";
import { Pub } from "./Pub";
import { Restaurant } from "./Restaurant";
import { Seafood } from "./Seafood";
import { StreetFood } from "./StreetFood";
import { World } from "./World";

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
  ["pub", Pub],
  ["manti", Manti],
  ["bakery", Bakery],
  ["street-food", StreetFood],
  ["world", World],
  ["restaurant", Restaurant],
]);

/** Shapes on a 100 by 100 grid. A category that this release does not know gets a plate. */
export function drawingOf(slug: string): ReactElement {
  return createElement(DRAWINGS.get(slug) ?? Neutral);
}
