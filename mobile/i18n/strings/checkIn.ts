export const en = {
  action: "Check in",
  done: "Checked in\n+{{points}} points",
  doneWithVote: "Checked in\n+{{points}} points, and your vote here now weighs more.",
  last: "You checked in: {{time}}",
  next: "Next check-in from {{time}}",
  again: "You can check in again.",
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
  titles: {
    low_accuracy: "Low accuracy",
    too_far: "Too far",
    too_soon: "Try again later",
    rate_limited: "Try again later",
    unknown_venue: "No longer listed",
    other: "That didn't go through",
  },
  offline: {
    title: "No connection",
    body: "A check-in needs the internet. Connect and try again; it won't count twice.",
  },
};

export const tr: typeof en = {
  action: "Check-in yap",
  done: "Check-in yapıldı\n+{{points}} puan",
  last: "Check-in yaptın: {{time}}",
  next: "Sonraki check-in için en erken: {{time}}",
  again: "Yeniden check-in yapabilirsin.",
  doneWithVote: "Check-in yapıldı\n+{{points}} puan. Bu mekâna verdiğin oy artık daha etkili.",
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
  titles: {
    low_accuracy: "Konum yeterince net değil",
    too_far: "Çok uzaktasın",
    too_soon: "Daha sonra tekrar dene",
    rate_limited: "Daha sonra tekrar dene",
    unknown_venue: "Artık rehberde yok",
    other: "Check-in tamamlanamadı",
  },
  offline: {
    title: "Bağlantı yok",
    body: "Check-in için internet gerekli. Bağlanıp tekrar dene; iki kez sayılmaz.",
  },
};
