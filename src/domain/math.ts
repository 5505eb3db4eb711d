export type Range = { min: number; max: number };

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the relative position of `value`: 0 at `min`, 1 at `max`, and 0 when the two are equal. */
export function getFraction(value: number, { min, max }: Range): number {
  return max === min ? 0 : (value - min) / (max - min);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function calculateMedian(values: readonly number[]): number {
  const outerCount = Math.floor((values.length - 1) / 2);
  const middleValues = [...values]
    .sort((first, second) => first - second)
    .slice(outerCount, values.length - outerCount);
  return sumValues(middleValues) / middleValues.length;
}

/** Returns null when `values` is empty. */
export function getRange(values: readonly number[]): Range | null {
  if (values.length === 0) return null;
  return {
    min: values.reduce((min, value) => Math.min(min, value)),
    max: values.reduce((max, value) => Math.max(max, value)),
  };
}

/** Returns the first of `items`, which must not be empty, for which `getValue` is smallest. */
export function findMinItem<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items.reduce((minItem, item) => (getValue(item) < getValue(minItem) ? item : minItem));
}
