import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assertBuildEnvironment, REQUIRED_PRODUCTION_VARIABLES } from './buildEnvironment';

const PRODUCTION_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  ...Object.fromEntries(REQUIRED_PRODUCTION_VARIABLES.map((name) => [name, 'value'])),
};

test('accepts a production build with every variable set', () => {
  expect(() => assertBuildEnvironment(PRODUCTION_ENVIRONMENT)).not.toThrow();
});

test('names each missing or blank variable of a production build', () => {
  const environment = {
    ...PRODUCTION_ENVIRONMENT,
    EXPO_PUBLIC_TERMS_URL: ' ',
    GOOGLE_SERVICES_JSON: undefined,
  };

  expect(() => assertBuildEnvironment(environment)).toThrow(
    'needs EXPO_PUBLIC_TERMS_URL, GOOGLE_SERVICES_JSON;',
  );
});

test('accepts a development build with no variables', () => {
  expect(() => assertBuildEnvironment({ EAS_BUILD_PROFILE: 'development' })).not.toThrow();
});

test.each(REQUIRED_PRODUCTION_VARIABLES)('.env.example lists %s', (name) => {
  expect(readFileSync(join(__dirname, '../.env.example'), 'utf8')).toContain(`\n${name}=`);
});
