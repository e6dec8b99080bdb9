import { fetchSuggestions } from "@/api/suggestions";
import { useRead } from "./useRead";

export const useMySuggestions = () =>
  useRead(["suggestions"], fetchSuggestions, { isPrivate: true });
