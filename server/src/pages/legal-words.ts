// These must stay true to docs/privacy.md, and change with it.
import { REMATCH_AFTER } from "@pulse/domain/rules/duels";
import { ACTION_LIFETIME } from "@pulse/domain/rules/limits";
import { PASS_LIFETIME } from "@pulse/domain/rules/passes";
import { DAY } from "@pulse/domain/rules/time";

const ACTION_DAYS = ACTION_LIFETIME / DAY;
const OFFER_DAYS = (ACTION_LIFETIME + REMATCH_AFTER) / DAY;
const PASS_DAYS = PASS_LIFETIME / DAY;

interface Section {
  heading: string;
  text?: string;
  points?: string[];
}

const en = {
  operator: {
    heading: "Who runs this guide",
    unknown: "The operator of this server has not published a contact address.",
  },
  privacy: {
    title: "Privacy notice",
    description:
      "Pulse works without sign-up. It shows no ads, does not track you across other apps or sites, and sells nothing about you.",
    contact: "For questions, or to use your rights, write to",
    sections: [
      {
        heading: "Kept until you delete it",
        points: [
          "A random id for you and one for your install, and a hash of your session's key, to know you again and to catch fake votes.",
          "Your votes, duels, saved venues, lists, suggestions, reports, points and badges, to rank venues and show you your own.",
          "Your position at each accepted check-in, with its time and accuracy, to confirm the visit.",
          "Your e-mail address, if you link one, to sign you in. A curator's display name too.",
          "Fraud flags, and which of your votes are held back. These lower a vote's weight automatically, and a reviewer can undo that.",
        ],
      },
      {
        heading: "Kept for a while",
        points: [
          `The venues that you marked “Haven't been”: ${PASS_DAYS} days.`,
          `The cards and duels that you were shown, receipts for your actions, and daily counts: at most ${OFFER_DAYS} days.`,
          "A keyed hash of your network address, and of an e-mail address that asks for a code, to limit abuse: about a day.",
          "A sign-in code's hash, with the address that it went to: about 10 minutes.",
          "In a browser, two cookies that bring your session back if the browser erases its storage, and do nothing else: 400 days from your last visit.",
        ],
      },
      {
        heading: "Not kept",
        points: [
          "Any other position. For “Near me” it is sent rounded to about 100 metres, and is neither stored nor logged.",
          "What you search for, or which screens you open. Screens are counted per day, with no tie to anyone.",
        ],
      },
      {
        heading: "Who sees what",
        points: [
          "Everyone sees totals, never who voted. Whoever has the link to a list that you share sees it, without your name. A curator's name and published lists are public.",
          "The guide's reviewers see suggestions, reports, and the account and activity behind a fraud check.",
          "The operator's mail provider carries your sign-in code. Its routing server, if it has one, gets the stops of a walk.",
          "Apple or Google supplies the map on a phone, and some photos come from other sites. They see your network address.",
          "If crash reports are on, Sentry gets the kind of error and its place in the code, with no id, e-mail address or venue.",
        ],
      },
      {
        heading: "Your rights",
        text: "In Profile you can export all that is stored about you, or delete it. You can also ask the operator to correct it or object to its use, and complain to your data protection authority.",
      },
    ] as Section[],
  },
  terms: {
    title: "Terms of use",
    description: "By voting, sharing or publishing on Pulse, you accept these terms.",
    contact: "For questions, or to object to a decision, write to",
    sections: [
      {
        heading: "What is not tolerated",
        points: [
          "Words that are hateful, abusive, sexual or unlawful, advertising, and other people's personal details.",
          "Buying or selling votes, voting under several identities, and faking your position.",
        ],
      },
      {
        heading: "What you share",
        text: "Your words stay yours, and you answer for them. Pulse shows a list to others for as long as you share or publish it.",
      },
      {
        heading: "If these terms are broken",
        points: [
          "Anyone can report a list, and a reviewer reads the report. A list that is taken down stays private until its words change.",
          "A reviewer can block an identity. Its votes then count for nothing, and it can share and publish nothing.",
        ],
      },
    ] as Section[],
  },
  deletion: {
    title: "Delete your Pulse account",
    description: "You can do it yourself, at once, with or without the app.",
    contact: "If you cannot sign in, ask for deletion from your linked address, by writing to",
    inBrowser: {
      heading: "Without the app",
      steps: [
        "Open Pulse in this browser with the button below.",
        "Enter your linked e-mail address, then the code that is mailed to it.",
        "Confirm with “Delete everything”.",
      ],
      action: "Sign in to delete",
    },
    sections: [
      {
        heading: "In the app",
        text: "Open Profile and choose “Delete my data”. If you never linked an e-mail address this is the only way, since nothing else says which data is yours.",
      },
      {
        heading: "What is deleted",
        text: "Your profile and e-mail address, votes, “Haven't been” marks, duels, check-ins and their positions, saved venues, lists and their links, curator lists, suggestions, reports, badges and flags. Rankings are then worked out again without you. This cannot be undone.",
      },
      {
        heading: "What stays",
        points: [
          "Venues added on your suggestion, and the reviewers' log, with no reference to you.",
          "Keyed hashes that limit abuse, for about a day.",
          `A keyed hash of the session that asked, for ${ACTION_DAYS} days, so that asking again is answered as done.`,
          "Stray bytes in the database's files, until it clears them: about a day, or longer on a large server.",
          "Backups made earlier, until the operator discards them.",
        ],
      },
    ] as Section[],
  },
};

const tr: typeof en = {
  operator: {
    heading: "Bu rehberi kim işletiyor",
    unknown: "Bu sunucunun işletmecisi bir iletişim adresi yayımlamamış.",
  },
  privacy: {
    title: "Gizlilik bildirimi",
    description:
      "Pulse üyeliksiz çalışır. Reklam göstermez, seni başka uygulama ya da sitelerde izlemez, hakkındaki hiçbir şeyi satmaz.",
    contact: "Soruların ve hakların için şu adrese yaz:",
    sections: [
      {
        heading: "Sen silene kadar saklananlar",
        points: [
          "Seni yeniden tanımak ve sahte oyları yakalamak için sana ve kurulumuna verilen rastgele birer kimlik ile oturum anahtarının özeti.",
          "Mekânları sıralamak ve sana göstermek için oyların, düelloların, kaydettiğin mekânlar, listelerin, önerilerin, bildirimlerin, puanların ve rozetlerin.",
          "Ziyaretini doğrulamak için kabul edilen her check-in'deki konumun, zamanı ve hassasiyeti.",
          "Bağladıysan, giriş yapabilmen için e-posta adresin. Küratörsen görünen adın da.",
          "Hile işaretleri ve hangi oylarının bekletildiği. Bunlar oylarının ağırlığını otomatik olarak düşürür; inceleme ekibi bunu geri alabilir.",
        ],
      },
      {
        heading: "Bir süre saklananlar",
        points: [
          `Gitmediğini söylediğin mekânlar: ${PASS_DAYS} gün.`,
          `Sana gösterilen kartlar ve düellolar, işlemlerinin alındıları ve günlük sayımlar: en çok ${OFFER_DAYS} gün.`,
          "Kötüye kullanımı sınırlamak için ağ adresinin ve kod isteyen e-posta adresinin anahtarlı özeti: yaklaşık bir gün.",
          "Giriş kodunun özeti ve gönderildiği adres: yaklaşık 10 dakika.",
          "Tarayıcıda, site verileri silinirse oturumunu geri getiren ve başka işe yaramayan iki çerez: son ziyaretinden sonra 400 gün.",
        ],
      },
      {
        heading: "Saklanmayanlar",
        points: [
          "Diğer konumların. Yakınındaki mekânlar için konumun yaklaşık 100 metreye yuvarlanarak gönderilir; saklanmaz, günlüğe de yazılmaz.",
          "Ne aradığın ve hangi ekranları açtığın. Ekranlar kimseyle ilişkilendirilmeden, günlük olarak sayılır.",
        ],
      },
      {
        heading: "Kim neyi görür",
        points: [
          "Herkes toplamları görür, kimin oy verdiğini görmez. Paylaştığın listeyi, bağlantısı olan herkes adın olmadan görür. Küratörün adı ve yayımladığı listeler herkese açıktır.",
          "İnceleme ekibi önerileri, bildirimleri ve bir hile denetimine konu olan hesabı ve hareketleri görür.",
          "Giriş kodunu işletmecinin e-posta sağlayıcısı iletir. Varsa rota sunucusuna yürüyüşün durakları gönderilir.",
          "Telefondaki haritayı Apple ya da Google sağlar, bazı fotoğraflar da başka sitelerden gelir. Bunlar ağ adresini görür.",
          "Çökme raporları açıksa Sentry'ye hatanın türü ve koddaki yeri gider; kimlik, e-posta adresi ya da mekân gitmez.",
        ],
      },
      {
        heading: "Hakların",
        text: "Hakkında saklanan her şeyi Profil'den dışa aktarabilir ya da silebilirsin. İşletmeciden düzeltme isteyebilir, verilerinin kullanılmasına itiraz edebilir, veri koruma kurumuna şikâyette bulunabilirsin.",
      },
    ],
  },
  terms: {
    title: "Kullanım koşulları",
    description:
      "Pulse'ta oy vererek, liste paylaşarak ya da yayımlayarak bu koşulları kabul etmiş olursun.",
    contact: "Soruların ya da bir karara itirazın için şu adrese yaz:",
    sections: [
      {
        heading: "Nelere izin yok",
        points: [
          "Nefret söylemi, hakaret, cinsel ya da yasa dışı içerik, reklam ve başkalarının kişisel bilgileri.",
          "Oy alıp satmak, birden çok kimlikle oy vermek ve sahte konum kullanmak.",
        ],
      },
      {
        heading: "Paylaştıkların",
        text: "Yazdıkların senindir, sorumluluğu da sana aittir. Pulse bir listeyi, sen paylaştığın ya da yayımladığın sürece başkalarına gösterir.",
      },
      {
        heading: "Koşullar çiğnenirse",
        points: [
          "Herkes bir listeyi bildirebilir; bildirimi inceleme ekibi okur. Yayından kaldırılan liste, metni değişene kadar gizli kalır.",
          "İnceleme ekibi bir kimliği engelleyebilir. O kimliğin verdiği oylar sayılmaz; liste de paylaşamaz, yayımlayamaz.",
        ],
      },
    ],
  },
  deletion: {
    title: "Pulse hesabını sil",
    description: "Uygulaman olsa da olmasa da bunu hemen, kendin yapabilirsin.",
    contact: "Giriş yapamıyorsan bağlı e-posta adresinden şuraya yazıp silinmesini iste:",
    inBrowser: {
      heading: "Uygulama olmadan",
      steps: [
        "Aşağıdaki düğmeyle Pulse'ı bu tarayıcıda aç.",
        "Bağlı e-posta adresini, sonra da o adrese gelen kodu gir.",
        "“Hepsini sil” ile onayla.",
      ],
      action: "Silmek için giriş yap",
    },
    sections: [
      {
        heading: "Uygulamada",
        text: "Profil'i aç ve “Verilerimi sil”i seç. E-posta bağlamadıysan tek yol budur, çünkü hangi verilerin senin olduğunu gösteren başka bir şey yoktur.",
      },
      {
        heading: "Neler silinir",
        text: "Profilin ve e-posta adresin, oyların, gitmediğini söylediğin mekânlar, düelloların, check-in'lerin ve konumları, kaydettiğin mekânlar, listelerin ve bağlantıları, küratör listelerin, önerilerin, bildirimlerin, rozetlerin ve hile işaretleri. Ardından sıralamalar sensiz yeniden hesaplanır. Bu işlem geri alınamaz.",
      },
      {
        heading: "Neler kalır",
        points: [
          "Önerinle eklenen mekânlar ve inceleme ekibinin kayıtları; seninle bağları kalmaz.",
          "Kötüye kullanımı sınırlayan anahtarlı özetler, yaklaşık bir gün.",
          `Yinelenen isteği tanımak için, silmeyi isteyen oturumun anahtarlı özeti, ${ACTION_DAYS} gün.`,
          "Veritabanı dosyalarındaki artıklar, temizlenene kadar: yaklaşık bir gün, büyük sunucularda daha uzun.",
          "Daha önce alınmış yedekler, işletmeci onları silene kadar.",
        ],
      },
    ],
  },
};

export const LEGAL_WORDS = { en, tr };
