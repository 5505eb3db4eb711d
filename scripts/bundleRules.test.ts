import { findBundleViolations } from './bundleRules';

const VALID_BUNDLE = {
  sizeBytes: 6_999_999,
  sourcePaths: ['/index.ts', '/src/App.tsx', '/node_modules/library/dev/index.js'],
};

test('accepts shipped code below 7 MB', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

test('rejects a bundle of exactly 7 MB', () => {
  const violations = findBundleViolations({ ...VALID_BUNDLE, sizeBytes: 7_000_000 });

  expect(violations).toEqual([expect.stringContaining('received 7000000')]);
});

test.each(['/dev/index.tsx', '/test/fakes/fakeBilling.ts', '/src/App.test.tsx'])(
  'rejects %s',
  (sourcePath) => {
    const violations = findBundleViolations({ ...VALID_BUNDLE, sourcePaths: ['/index.ts', sourcePath] });

    expect(violations).toEqual([expect.stringContaining(sourcePath)]);
  },
);

test('rejects a bundle without the production entry', () => {
  const violations = findBundleViolations({ ...VALID_BUNDLE, sourcePaths: ['/src/App.tsx'] });

  expect(violations).toEqual(['sourcePaths must include /index.ts']);
});
