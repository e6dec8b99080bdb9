const EMAIL = /(?<![^\s(])[^\s()@]+@[^\s()@]+\.\p{L}{2,}/u;
/** Ten digits with or without +90 or 0 before them, or a nationwide 444 number. */
const PHONE =
  /(?<!\d)(?:(?:\+ ?90|0090|90|0)?[ (]{0,2}[2-58]\d\d\)?(?:[ .-]?\d){7}|444(?: ?\d){4})(?!\d)/;
const CONTACT = new RegExp(
  String.raw`(?:\b(?:tel|telefon|gsm|e-?mail|e-posta)[.: ]{0,3})?(?:${EMAIL.source}|${PHONE.source})`,
  "giu"
);

/** People type these after a name. */
export function withoutContactDetails(text: string): string {
  const stripped = text.replace(CONTACT, " ");
  if (stripped === text) return text;
  return stripped
    .replace(/\( *\)|\( *$/g, "")
    .replace(/ +/g, " ")
    .replace(/^[ ,;:/|–-]+|[ ,;:/|–-]+$/g, "");
}
