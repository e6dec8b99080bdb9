export const en = {
  action: "Share",
  copied: "Link copied.",
  copyByHand: "Copy this link to share it",
};

export const tr: typeof en = {
  action: "Paylaş",
  copied: "Bağlantı kopyalandı.",
  copyByHand: "Paylaşmak için bu bağlantıyı kopyala",
};
