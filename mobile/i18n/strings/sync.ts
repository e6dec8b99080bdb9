export const en = {
  waiting_one: "{{count}} vote is waiting to be sent",
  waiting_other: "{{count}} votes are waiting to be sent",
  offline: "Offline. Your votes are kept on this device.",
  venueGone: "{{name}} is no longer listed, so that vote was not counted.",
  voteRefused: "Your change to {{name}} could not be recorded.",
  duelLimit: "That was one duel too many for today. There are more tomorrow.",
  duelRefused: "A duel could not be recorded, because it had already closed.",
  storageFull: "That was not saved. Free some space on this device and try again.",
  notKept: "This device could not store your session. You may be asked to sign in next time.",
  pushed: "{{title}}\n{{body}}",
  levelReached: "New level: $t(profile.level.{{level}})",
};

export const tr: typeof en = {
  waiting_one: "{{count}} oy gönderilmeyi bekliyor",
  waiting_other: "{{count}} oy gönderilmeyi bekliyor",
  offline: "Çevrimdışısın. Oyların bu cihazda saklanıyor.",
  venueGone: "{{name}} artık rehberde olmadığı için verdiğin oy sayılmadı.",
  voteRefused: "{{name}} için yaptığın değişiklik kaydedilemedi.",
  duelLimit: "Bugünlük düello hakkın doldu. Yarın devam edebilirsin.",
  duelRefused: "Bir düello kapanmış olduğu için kaydedilemedi.",
  storageFull: "Kaydedilemedi. Cihazında yer açıp tekrar dene.",
  notKept: "Oturumun bu cihaza kaydedilemedi. Bir dahaki sefere giriş yapman gerekebilir.",
  pushed: "{{title}}\n{{body}}",
  levelReached: "Yeni seviye: $t(profile.level.{{level}})",
};
