import { Platform, Share } from "react-native";

/** "offered" covers a share sheet that the user closed again. */
export type ShareOutcome = "offered" | "copied" | "failed";

async function copy(text: string): Promise<ShareOutcome> {
  try {
    await navigator.clipboard.writeText(text);
    return "copied";
  } catch {
    return "failed";
  }
}

/** Opens the system's share sheet. Many desktop browsers have none, and get the link copied. */
export async function shareLink(title: string, url: string): Promise<ShareOutcome> {
  try {
    // Android passes on only the message.
    await Share.share({ title, message: `${title}\n${url}` });
    return "offered";
  } catch (error) {
    if ((error as Error).name === "AbortError") return "offered";
    return Platform.OS === "web" ? copy(url) : "failed";
  }
}
