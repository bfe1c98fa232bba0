const REGION = 'asia-east2';

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const firebase = {
  projectId,
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

// The condition is written out so that a release build drops the emulator branch.
export const settings = process.env.EXPO_PUBLIC_EMULATOR_HOST
  ? {
      firebase,
      apiUrl: `http://${process.env.EXPO_PUBLIC_EMULATOR_HOST}:${process.env.EXPO_PUBLIC_FUNCTIONS_PORT}/${projectId}/${REGION}/api`,
      authEmulatorUrl: `http://${process.env.EXPO_PUBLIC_EMULATOR_HOST}:${process.env.EXPO_PUBLIC_AUTH_PORT}`,
    }
  : {
      firebase,
      apiUrl: process.env.EXPO_PUBLIC_API_URL || `https://${REGION}-${projectId}.cloudfunctions.net/api`,
      authEmulatorUrl: null,
    };
