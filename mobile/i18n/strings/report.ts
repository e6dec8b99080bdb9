export const en = {
  venue: { action: "Report a problem", title: "What is wrong here?" },
  list: { action: "Report this list", title: "Report this list" },
  note: "The team reads every report. Nothing changes until they have checked.",
  reason: {
    closed: "It has closed for good",
    wrong_category: "It is in the wrong category",
    wrong_place: "It is in the wrong place on the map",
    duplicate: "It is in the guide twice",
    offensive: "It is offensive",
  },
  send: "Send report",
  thanks: "Thanks, the team will check it.",
};

export const tr: typeof en = {
  venue: { action: "Sorun bildir", title: "Sorun nedir?" },
  list: { action: "Listeyi bildir", title: "Listeyi bildir" },
  note: "Ekip her bildirimi okur. İncelenene kadar hiçbir şey değişmez.",
  reason: {
    closed: "Kalıcı olarak kapanmış",
    wrong_category: "Kategorisi yanlış",
    wrong_place: "Haritadaki yeri yanlış",
    duplicate: "Rehberde iki kez var",
    offensive: "Rahatsız edici içerik var",
  },
  send: "Bildirimi gönder",
  thanks: "Teşekkürler, ekip inceleyecek.",
};
