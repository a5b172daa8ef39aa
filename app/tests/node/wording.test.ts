import { expect, test } from "vitest";
import { FRIDAY } from "@testing/fixtures";
import { CAPACITIES, reservationAt } from "@testing/vitest/records";
import { briefOf } from "@domain/notifications";
import { occupancyOf } from "@domain/occupancy";
import { dateText } from "@/i18n/date-text";
import { de } from "@/i18n/de";
import { notificationText } from "@/i18n/notification-text";
import { percentText } from "@/i18n/occupancy-text";
import { readablePhone } from "@/i18n/phone-text";
import { overdueText } from "@/i18n/row-text";
import { tr } from "@/i18n/tr";
import { TRANSLATORS } from "@/i18n/translator";

const formsOf = (phrase) => (typeof phrase === "string" ? [phrase] : [phrase.one, phrase.other]);

const outlineOf = (phrases) =>
  Object.entries(phrases).map(([key, phrase]) => ({
    key,
    placeholders: formsOf(phrase).map((form) => form.match(/%\{\w+\}/g)?.sort()),
  }));

test("both languages have every phrase, with the same placeholders", () => {
  expect(outlineOf(tr)).toEqual(outlineOf(de));
  expect([de, tr].flatMap(Object.values).flatMap(formsOf)).not.toContain("");
});

test("no phrase outside Team names a role", () => {
  const naming = [de, tr]
    .flatMap(Object.entries)
    .filter(([, phrase]) => /admin|yönetici|personal|personel/i.test(formsOf(phrase).join()));
  expect(naming.filter(([key]) => !/^role|last_admin/.test(key))).toEqual([]);
});

test("a percentage follows the language", () => {
  const { total } = occupancyOf([reservationAt("20:00")], CAPACITIES);
  expect(Object.values(TRANSLATORS).map((t) => percentText(t, total))).toEqual(["7 %", "%7"]);
});

test("a notification names the day only when it isn't today, and leaves the guest's name alone", () => {
  const reservation = reservationAt("09:00", { guestName: "%{name} $&", tableType: "okey" });
  const notification = { key: "key", kind: "new", reservation };
  expect(notificationText(TRANSLATORS.tr, [briefOf(notification)], FRIDAY)).toMatchObject({
    title: "Yeni rezervasyon: %{name} $&",
    body: "09:00 · 4 kişi · OKEY masası",
  });
  expect(notificationText(TRANSLATORS.tr, [briefOf(notification)], "2027-01-14").body).toMatch(
    /^15 Oca Cum 09:00/
  );
});

test.each([
  ["+491713920012", "+49 171 3920012"],
  ["+905321234567", "+90 532 123 45 67"],
  ["+493012345678", "+49 3012345678"],
  ["+999123456", "+999123456"],
])("%s is read as %s", (phone, grouped) => {
  expect(readablePhone(phone)).toBe(grouped);
});

test.each([
  [90, "90 Min. zu spät"],
  [91, "1,5 Std. zu spät"],
  [185, "3 Std. zu spät"],
])("%i minutes late read %s", (minutes, text) => {
  expect(overdueText(TRANSLATORS.de, minutes)).toBe(text);
});

test("Turkish has its own short weekdays, and no word that means two things", () => {
  const week = [11, 12, 13, 14, 15, 16, 17].map((day) =>
    dateText(TRANSLATORS.tr, `2027-01-${day}`, "weekdayShort")
  );
  expect(week).toEqual(["Pzt", "Sal", "Çar", "Per", "Cum", "Cmt", "Paz"]);
  const phrases = Object.values(tr).flatMap(formsOf);
  expect(phrases.filter((phrase) => /^Ara(:|$)|\bbu gün /i.test(phrase))).toEqual([]);
});
