export const PROJECT_ID = 'demo-lotmark';
export const LOOPBACK_HOST = '127.0.0.1';

/** The three emulator ports are also set in firebase.dev.json. */
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, media: 9400, metro: 8081 };
