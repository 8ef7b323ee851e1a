import firebaseConfig from '@/firebase.json';

const { auth, firestore } = firebaseConfig.emulators;

/** The `demo-` prefix makes the emulators refuse to contact any real Firebase service. */
export const PROJECT_ID = 'demo-daymark';
export const FIRESTORE_ADDRESS = firestore;
export const AUTH_ORIGIN = `http://${auth.host}:${auth.port}`;
export const FIRESTORE_ORIGIN = `http://${firestore.host}:${firestore.port}`;

export const TEST_LOGIN = { email: 'commuter@daymark.test', password: 'commute-207' };
