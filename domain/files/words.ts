import type { Status, TableType } from "../vocabulary";

/** Letters and digits alone, so that `KİŞİ SAYISI`, `Kişi sayısı` and `kisi_sayisi` are one word. */
export function plainWord(text: string): string {
  const plain = text
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll("ı", "i")
    .replaceAll("ß", "ss")
    .replace(/[^\p{L}\p{N}]/gu, "")
    .replace(/([aou])e/g, "$1");
  return plain || text.trim();
}

function meaningsOf<Meaning extends string>(lists: Record<Meaning, string>): Map<string, Meaning> {
  return new Map(
    Object.entries<string>(lists).flatMap(([meaning, words]) =>
      words.split(",").map((word): [string, Meaning] => [plainWord(word), meaning as Meaning])
    )
  );
}

// "Closed" is left out: it means declined in one system and finished in another.
export const STATUS_WORDS = meaningsOf<Status>({
  not_arrived: `not arrived, confirmed, not confirmed, unconfirmed, pending, booked, reserved, recorded,
    expected, open, new, late, no show, nicht angekommen, nicht erschienen, nicht gekommen, nicht da,
    noch nicht da, henüz gelmedi,
    bestätigt, unbestätigt, reserviert, gebucht, offen, neu, erwartet, ausstehend, verspätet, gelmedi,
    bekliyor, bekleniyor, beklemede, onaylı, onaylandı, rezerve, yeni`,
  arrived: `arrived, partially arrived, seated, partially seated, checked in, bill, paid, left, done,
    finished, completed, angekommen, erschienen, gekommen, eingetroffen, eingecheckt, da, platziert,
    gegangen, bezahlt, abgeschlossen, beendet, erledigt, geldi, oturdu, kalktı, ayrıldı, tamamlandı`,
  cancelled: `cancelled, canceled, refused, rejected, declined, storniert, storno, abgesagt, abgelehnt,
    iptal, iptal edildi, reddedildi`,
});

export const TYPE_WORDS = meaningsOf<TableType>({
  normal: `normal, standard, regular, table, normal table, tisch, normaltisch, normaler tisch, masa,
    normal masa, standart`,
  okey: "okey, okey table, okey-tisch, okey masası, 101",
  game: `game, games, game table, spiel, spiele, spieltisch, oyun, oyun masası, fun4four,
    game table fun4four, spieltisch fun4four, oyun masası fun4four`,
});
