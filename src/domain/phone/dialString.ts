/** Reduces a number as people write it, such as "+44 (0)7700 900123", to what a dialer takes. */
export function toDialString(phoneNumber: string): string {
  // A trunk prefix after a country code must not be dialed. It is "(0)" in any country, or any 0 after +44.
  return phoneNumber
    .replace(/[^\d+()]/g, '')
    .replace(/(\d\)?)\(0\)/, '$1')
    .replace(/[()]/g, '')
    .replace(/^(\+44|0044)0/, '$1');
}
