import type { Language } from "./languages";

/** "In" is an ending that follows the name's last vowel and last sound: İzmir'de, Kaş'ta. */
function locative(name: string): string {
  const sounds = name.toLocaleLowerCase("tr");
  const vowel = /[eiîöü][^aâıouû]*$/.test(sounds) ? "e" : "a";
  return `${name}'${/[çfhkpsşt]$/.test(sounds) ? "t" : "d"}${vowel}`;
}

/** What a Top 10 is called where it is shared. */
export function top10Title(city: string, category: string, language: Language): string {
  return language === "tr"
    ? `${locative(city)} ${category.toLocaleLowerCase("tr")}: İlk\u00a010`
    : `${city} ${category} Top\u00a010`;
}
