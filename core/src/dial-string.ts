/** Keeps the digits and the plus sign. The "(0)" in "+44 (0) 20…" is not dialled after a country code. */
export function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/(\d[ .-]*)\(0\)/, '$1').replace(/[^+\d]/g, '');
}
