export const en = {
  action: "Check in",
  done: "Checked in\n+{{points}} points, and your vote here now weighs more.",
  settings: "Settings",
  browserSettings: "Open the site settings beside the address bar, and allow Location.",
  denied: {
    title: "Location is off for Pulse",
    body: "A check-in shows that you are really here, so it needs your location. Allow it, then check in again.",
  },
  approximate: {
    title: "Precise location is needed",
    body: "An approximate position can't tell whether you are here. Turn on precise location for Pulse.",
  },
  unavailable: {
    title: "Couldn't find your position",
    body: "Make sure that location is on, move near a window or outside, and try again.",
  },
  mocked: {
    title: "Your location is simulated",
    body: "Turn off the app that sets a mock location, and try again.",
  },
  low_accuracy: {
    title: "Low accuracy",
    body: "Your position must be accurate to {{accuracy}}. Move near a window or outside, and try again.",
  },
  too_far: {
    title: "Too far",
    body: "You are {{distance}} away. Come within {{reach}} to check in.",
  },
  too_soon: {
    title: "Try again later",
    body: "You were here recently. Your next check-in opens at {{time}}.",
  },
  rate_limited: { title: "Try again later", body: "Too many requests. Wait until {{time}}." },
  unknown_venue: { title: "No longer listed", body: "This venue has left the guide." },
  offline: {
    title: "No connection",
    body: "A check-in needs the internet. Connect and try again; it won't count twice.",
  },
  failed: { title: "That didn't go through", body: "Try again in a moment; it won't count twice." },
};

export const tr: typeof en = {
  action: "Check-in yap",
  done: "Check-in yapıldı\n+{{points}} puan. Bu mekâna verdiğin oy artık daha ağır basıyor.",
  settings: "Ayarlar",
  browserSettings: "Adres çubuğunun yanındaki site ayarlarını aç ve Konum'a izin ver.",
  denied: {
    title: "Pulse için konum kapalı",
    body: "Check-in gerçekten burada olduğunu gösterir, bu yüzden konumun gerekli. İzin verip tekrar dene.",
  },
  approximate: {
    title: "Tam konum gerekli",
    body: "Yaklaşık konumla burada olup olmadığın anlaşılmıyor. Pulse için tam konumu aç.",
  },
  unavailable: {
    title: "Konumun bulunamadı",
    body: "Konumun açık olduğundan emin ol; pencere kenarında ya da dışarıda tekrar dene.",
  },
  mocked: {
    title: "Konumun sahte görünüyor",
    body: "Sahte konum veren uygulamayı kapatıp tekrar dene.",
  },
  low_accuracy: {
    title: "Konum yeterince net değil",
    body: "Konumundaki sapma en fazla {{accuracy}} olmalı. Pencere kenarında ya da dışarıda tekrar dene.",
  },
  too_far: {
    title: "Çok uzaktasın",
    body: "Mekâna {{distance}} uzaktasın. Check-in için en fazla {{reach}} uzakta olmalısın.",
  },
  too_soon: {
    title: "Daha sonra tekrar dene",
    body: "Yakın zamanda buradaydın. Sonraki check-in: {{time}}.",
  },
  rate_limited: {
    title: "Daha sonra tekrar dene",
    body: "Çok fazla istek geldi. Tekrar deneyebileceğin saat: {{time}}.",
  },
  unknown_venue: { title: "Artık rehberde yok", body: "Bu mekân rehberden kaldırıldı." },
  offline: {
    title: "Bağlantı yok",
    body: "Check-in için internet gerekli. Bağlanıp tekrar dene; iki kez sayılmaz.",
  },
  failed: { title: "Check-in tamamlanamadı", body: "Birazdan tekrar dene; iki kez sayılmaz." },
};
