import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** Grouped for reading aloud where the country's plan is known. The digits are never changed. */
export function readablePhone(phone: string): string {
  const grouped = parsePhoneNumberFromString(phone)?.formatInternational();
  return grouped?.replaceAll(" ", "") === phone ? grouped : phone;
}
