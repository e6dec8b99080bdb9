import { LEGAL_PAGES } from "@pulse/domain/rules/links";
import { Linking } from "react-native";
import { API_URL } from "@/api/address";
import { useLanguage } from "@/i18n";

export function useOpenLegalPage(): (page: keyof typeof LEGAL_PAGES) => void {
  const language = useLanguage();
  return (page) => void Linking.openURL(`${API_URL}${LEGAL_PAGES[page]}?lang=${language}`);
}
