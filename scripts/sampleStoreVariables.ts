/** A sample value for each environment variable of a store build. */
export const SAMPLE_STORE_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'firebase-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'firebase-project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'firebase-app',
  EXPO_PUBLIC_STORE_URL: 'https://daymark.example/get',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://daymark.example/privacy',
  EXPO_PUBLIC_SUPPORT_URL: 'https://daymark.example/support',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
};
