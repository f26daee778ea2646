import { memoryServer } from '@/test/fakes/memory-server';
import { CALLABLES } from '@/types/callables';
import { callErrorFrom } from '@/utils/call-error';

// In-memory replacements for firebase/auth and lib/firebase/{app,call,server}.

export const USER = { uid: 'coach', email: 'sam@example.test', providerData: [{ providerId: 'password' }] };

/** `callables` maps a callable's name to the handler that a test has registered for it. */
export const backend = { server: memoryServer(), network: { mode: 'up' }, callables: {} };

const authListeners = new Set();

async function setCurrentUser(user) {
  auth.currentUser = user;
  authListeners.forEach((listener) => listener(user));
}

function addAuthListener(_auth, listener) {
  authListeners.add(listener);
  listener(auth.currentUser);
  return () => authListeners.delete(listener);
}

export const auth = {
  currentUser: null,
  authStateReady: async () => {},
  signOut: () => setCurrentUser(null),
};

export const authSdk = {
  EmailAuthProvider: { PROVIDER_ID: 'password' },
  signInWithEmailAndPassword: jest.fn(() => setCurrentUser(USER)),
  signInWithCustomToken: jest.fn(() => setCurrentUser(USER)),
  onAuthStateChanged: addAuthListener,
  onIdTokenChanged: addAuthListener,
};

export const connectServer = (uid) => backend.server.connect(uid, backend.network);

export const withCallTimeout = (promise) => promise;

/** A callable without a registered handler fails as it does offline. */
export async function call(name, input) {
  const handler = backend.callables[name];
  if (!handler) throw callErrorFrom(undefined);
  return handler(CALLABLES[name].input.parse(input));
}

export function resetFirebase() {
  Object.assign(backend, { server: memoryServer(), network: { mode: 'up' }, callables: {} });
  auth.currentUser = null;
}
