const GROUPINGS = [
  /^(\+49)(1[5-7]\d)(\d+)$/,
  /^(\+90)(\d{3})(\d{3})(\d\d)(\d\d)$/,
  /^(\+49|\+90)(\d+)$/,
];

/** German and Turkish numbers are grouped for reading aloud. The digits are never changed. */
export function readablePhone(phone: string): string {
  return (
    GROUPINGS.find((groups) => groups.test(phone))
      ?.exec(phone)
      ?.slice(1)
      .join(" ") ?? phone
  );
}
