/** .env.example describes each one. */
export const REQUIRED_PRODUCTION_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_MAPBOX_TOKEN',
  'EXPO_PUBLIC_PRIVACY_URL',
  'EXPO_PUBLIC_TERMS_URL',
  'GOOGLE_SERVICES_JSON',
];

/** @throws Error that names every required variable that is blank, when EAS_BUILD_PROFILE is "production". */
export function assertBuildEnvironment(environment: Record<string, string | undefined>): void {
  if (environment.EAS_BUILD_PROFILE !== 'production') return;
  const missingNames = REQUIRED_PRODUCTION_VARIABLES.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`A production build needs ${missingNames.join(', ')}; see .env.example`);
  }
}
