// What a release needs that a clean clone lacks.

export const PRODUCTION_VARIABLE_NAMES = [
  'APP_IDENTIFIER',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_SUPPORT_EMAIL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

/** Returns one message for each problem. */
export function listReleaseProblems({ variables, nativeLandAssetStatus }) {
  const problems = PRODUCTION_VARIABLE_NAMES.filter((name) => !variables[name]?.trim()).map(
    (name) => `${name} is not set. See .env.example.`,
  );
  const projectId = variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (projectId?.startsWith('demo-')) {
    problems.push(`EXPO_PUBLIC_FIREBASE_PROJECT_ID must name a real project, received ${projectId}.`);
  }
  if (nativeLandAssetStatus !== 'real') {
    problems.push(
      `The native land outlines must be real, received ${nativeLandAssetStatus}. Run "npm run data:build".`,
    );
  }
  return problems;
}
