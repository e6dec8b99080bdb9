import { Platform } from "react-native";

const pageOrigin = (): string => (Platform.OS === "web" ? window.location.origin : "");

export const API_URL = (process.env.EXPO_PUBLIC_API_URL || pageOrigin()).replace(/\/+$/, "");

/** A venue's photos are absolute addresses, or paths on the server. */
export function photoUrl(url: string): string {
  return url.startsWith("/") ? API_URL + url : url;
}
