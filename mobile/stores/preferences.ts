import type { Language } from "@/i18n";
import { persistedStore } from "@/services/persistedStore";

export interface Preferences {
  /** A slug; null until the user has picked one. */
  city: string | null;
  /** Null follows the device. */
  language: Language | null;
  /** The category last chosen in each city; null is "All". */
  categoryByCity: Record<string, string | null>;
  hintSeen: boolean;
}

export const usePreferences = persistedStore<Preferences>("preferences", "device", {
  city: null,
  language: null,
  categoryByCity: {},
  hintSeen: false,
});

export function setCity(city: string): void {
  void usePreferences.update(() => ({ city }));
}

export function setLanguage(language: Language | null): void {
  void usePreferences.update(() => ({ language }));
}

export function setCategory(city: string, category: string | null): void {
  void usePreferences.update(({ categoryByCity }) => ({
    categoryByCity: { ...categoryByCity, [city]: category },
  }));
}

export function markHintSeen(): void {
  if (!usePreferences.getState().hintSeen) void usePreferences.update(() => ({ hintSeen: true }));
}
