import { expect, test } from "vitest";
import { FRIDAY } from "@testing/fixtures";
import { CAPACITIES, reservationAt } from "@testing/vitest/records";
import { occupancyOf } from "@domain/occupancy";
import { de } from "@/i18n/de";
import { notificationMessage } from "@/i18n/notification-text";
import { percentText } from "@/i18n/occupancy-text";
import { readablePhone } from "@/i18n/phone-text";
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
  expect(notificationMessage(TRANSLATORS.tr, notification, FRIDAY)).toMatchObject({
    title: "Yeni rezervasyon: %{name} $&",
    body: "09:00 · 4 kişi · OKEY masası",
  });
  expect(notificationMessage(TRANSLATORS.tr, notification, "2027-01-14").body).toMatch(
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
