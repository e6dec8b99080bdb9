/** AVM, THY, E-5, B2: capitals that are meant. */
const ABBREVIATION = /^(?:AVM|[^AEIİOÖUÜ]+|.|.*\d.*)$/;

function recased(word: string): string {
  const lower = word.toLocaleLowerCase("tr");
  const isShouted = word === word.toLocaleUpperCase("tr") && !ABBREVIATION.test(word);
  if (lower === "ve") return lower;
  if (word !== lower && !isShouted) return word;
  return lower.replace(/^\p{L}/u, (first) => first.toLocaleUpperCase("tr"));
}

/** Gives words typed all in small or all in capital letters the case of a Turkish proper name. */
export const asProperName = (text: string): string => text.split(" ").map(recased).join(" ");
