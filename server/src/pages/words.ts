const en = {
  sharedList: "A list shared on Pulse",
  empty: "There is no venue on this list yet.",
  noLongerListed: "No longer listed",
  invitation: "Open the list in Pulse to save its venues.",
  openOnWeb: "Open in Pulse",
  openOnPhone: "I have the app on this phone",
  osmCredit: "Venue data © OpenStreetMap contributors",
  goneTitle: "This list is no longer shared",
  goneBody: "It was deleted, or sharing was turned off. Ask your friend for a new link.",
  explore: "Explore Pulse",
};

const tr: typeof en = {
  sharedList: "Pulse'ta paylaşılan bir liste",
  empty: "Bu listede henüz mekân yok.",
  noLongerListed: "Artık listede değil",
  invitation: "Mekânları kaydetmek için listeyi Pulse'ta aç.",
  openOnWeb: "Pulse'ta aç",
  openOnPhone: "Uygulama bu telefonda yüklü",
  osmCredit: "Mekân verileri © OpenStreetMap katkıcıları",
  goneTitle: "Bu liste artık paylaşılmıyor",
  goneBody: "Liste silinmiş ya da paylaşım kapatılmış. Arkadaşından yeni bir bağlantı iste.",
  explore: "Pulse'ı keşfet",
};

export const WORDS = { en, tr };
