/** Formats as "1,055" or "−3.5". A value that rounds to zero has no sign. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) > 0 ? '−' : '';
  // Intl.NumberFormat crosses into Java on every call under Hermes, and prints "-0".
  return sign + digits.replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Formats a ratio as a whole percentage: 0.156 is "16%". */
export function formatPercent(ratio: number): string {
  return `${formatNumber(ratio * 100)}%`;
}

/** Formats as "1 walk" or "3 walks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats counts by singular noun as "3 walks, 1 photo and 2 plans". Zeros are left out, so it may be empty. */
export function formatCounts(countsByNoun: Record<string, number>): string {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ')
    .replace(/(.*), /, '$1 and ');
}

/** Formats as "640 KB", "12.5 MB" or "1.2 GB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 999_500) return `${formatNumber(sizeBytes / 1e3)} KB`;
  if (sizeBytes < 999_950_000) return `${formatNumber(sizeBytes / 1e6, 1)} MB`;
  return `${formatNumber(sizeBytes / 1e9, 1)} GB`;
}
