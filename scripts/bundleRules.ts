export type Bundle = {
  sizeBytes: number;
  /** The source map's `sources`: paths from the project root, each with a leading slash. */
  sourcePaths: string[];
};

const SIZE_LIMIT_BYTES = 7_000_000;
const ENTRY_PATH = '/index.ts';
const UNSHIPPED_PATH_PATTERN = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;

/** Returns a message for each reason that `bundle` cannot be released. */
export function findBundleViolations({ sizeBytes, sourcePaths }: Bundle): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => UNSHIPPED_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `sourcePaths must not include ${sourcePath}`);
  // This also fails if Metro changes its path format, which would let the pattern above match nothing.
  if (!sourcePaths.includes(ENTRY_PATH)) violations.push(`sourcePaths must include ${ENTRY_PATH}`);
  if (sizeBytes >= SIZE_LIMIT_BYTES) {
    violations.push(`sizeBytes must be below ${SIZE_LIMIT_BYTES}; received ${sizeBytes}`);
  }
  return violations;
}
