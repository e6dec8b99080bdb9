export const en = {
  waiting_one: "{{count}} vote is waiting to be sent",
  waiting_other: "{{count}} votes are waiting to be sent",
  offline: "Offline. Your votes are kept on this device.",
  votesLeft_one:
    "{{count}} vote left today\nAfter {{limit}} a day, votes don't count and your others weigh less.",
  votesLeft_other:
    "{{count}} votes left today\nAfter {{limit}} a day, votes don't count and your others weigh less.",
  votesLeft_zero:
    "Today's {{limit}} votes are used\nMore won't count, and make all your votes weigh less. “Haven't been” is still free.",
  refused: "Your change to {{name}} was not recorded.\n{{why}}",
  listNotKept: "Your change to {{titles}} was not kept.\n{{why}}",
  changedLater: "A later change was made on another device.",
  duelRefused: "A duel was not recorded.\n{{why}}",
  storageFull: "That was not saved. Free some space on this device and try again.",
  notKept: "This device could not store your session. You may be asked to sign in next time.",
  pushed: "{{title}}\n{{body}}",
  levelReached: "New level: $t(profile.level.{{level}})",
};

export const tr: typeof en = {
  waiting_one: "{{count}} oy gönderilmeyi bekliyor",
  waiting_other: "{{count}} oy gönderilmeyi bekliyor",
  offline: "Çevrimdışısın. Oyların bu cihazda saklanıyor.",
  votesLeft_one:
    "Bugün {{count}} oy hakkın kaldı\nGünde {{limit}} oydan sonrası sayılmaz, diğer oylarının da ağırlığı düşer.",
  votesLeft_other:
    "Bugün {{count}} oy hakkın kaldı\nGünde {{limit}} oydan sonrası sayılmaz, diğer oylarının da ağırlığı düşer.",
  votesLeft_zero:
    "Bugünkü {{limit}} oy hakkını kullandın\nFazlası sayılmaz, tüm oylarının da ağırlığını düşürür. “Gitmedim” demek serbest.",
  refused: "{{name}} için yaptığın değişiklik kaydedilemedi.\n{{why}}",
  listNotKept: "{{titles}} için yaptığın değişiklik uygulanamadı.\n{{why}}",
  changedLater: "Başka bir cihazda daha yeni bir değişiklik yapılmış.",
  duelRefused: "Bir düello kaydedilemedi.\n{{why}}",
  storageFull: "Kaydedilemedi. Cihazında yer açıp tekrar dene.",
  notKept: "Oturumun bu cihaza kaydedilemedi. Bir dahaki sefere giriş yapman gerekebilir.",
  pushed: "{{title}}\n{{body}}",
  levelReached: "Yeni seviye: $t(profile.level.{{level}})",
};
