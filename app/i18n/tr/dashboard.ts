import type { dashboard as german } from "../de/dashboard";
import type { TranslationOf } from "../types";

export const dashboard: TranslationOf<typeof german> = {
  brokenLink: "Bağlantı eksik. Yeniden gönderilmesini iste.",
  newReservation: "Yeni rezervasyon",
  roundScopeDetail: "Bu rezervasyon her hafta tekrarlanıyor. Hangileri için geçerli olsun?",
  roundScopeOne: "Yalnızca bu tarih",
  roundScopeLater: "Bu tarih ve sonrakiler",
  draftWaits: "Yarım kalan bir form var: %{name}",
  resumeDraft: "Devam et",
  guestMark_note: "Misafir notu",
  guestMark_regular: "Müdavim",
  guestMark_noShows: "Birkaç kez gelmedi",
  tableNumbered: "Masa %{number}",
  unnamedWalkIn: "Kapıdan gelen",
  unnamedGuest: "Silinmiş misafir",
  tableClash: "%{table} için başkası da var: %{party}.",
  tableGone: "%{table} artık yok.",
  stayAllNight: "Gecenin sonuna kadar",
  stayFrom: "%{time} sonrası",
  waitAdd: "Bekleme listesine ekle",
  waitCount: { one: "%{count} grup bekliyor", other: "%{count} grup bekliyor" },
  waitReadyFor: "Masa hazır: %{name}",
  waitSeatAnyway: "Yine de oturt",
  hoursClosed: "Kapalı",
};
