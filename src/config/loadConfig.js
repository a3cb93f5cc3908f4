function requireSetting(name, value) {
  if (!value?.trim()) throw new Error(`Invalid configuration: ${name} is not set`);
  return value.trim();
}

/** Reads the build's settings. Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions. */
export function loadConfig() {
  return {
    firebaseOptions: {
      apiKey: requireSetting(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    functionsUrl: requireSetting(
      'EXPO_PUBLIC_FUNCTIONS_URL',
      process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    ).replace(/\/$/, ''),
  };
}
