/** Reduces a number as people write it, such as "+44 (0)7700 900123", to what a dialer takes. */
export function toDialString(phoneNumber: string): string {
  const isInternational = phoneNumber.includes('+') || phoneNumber.trim().startsWith('00');
  // After a country code, "(0)" is the trunk prefix and must not be dialed.
  return (isInternational ? phoneNumber.replace('(0)', '') : phoneNumber).replace(/[^\d+]/g, '');
}
