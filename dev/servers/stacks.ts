export const HOST = '127.0.0.1';

/** A `demo-` project keeps the Firebase CLI and SDKs away from any real service. */
export const PROJECT_ID = 'demo-drillwright';

const PORTS = {
  app: 8081,
  viewer: 8082,
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  mail: 2525,
};

/** One set of local servers. Each has its own ports, so tests can run beside `npm run dev`. */
export interface Stack {
  readonly folder: string;
  readonly ports: typeof PORTS;
}

export const addressOf = (port: number): string => `http://${HOST}:${port}`;

/** Serves the web export, in which the app and the viewer are one site. */
function exportStack(name: string, portOffset: number): Stack {
  const shifted = Object.entries(PORTS).map(([server, port]) => [server, port + portOffset]);
  return {
    folder: `.local/${name}`,
    ports: { ...Object.fromEntries(shifted), viewer: PORTS.app + portOffset },
  };
}

export const DEV_STACK: Stack = { folder: '.local/dev', ports: PORTS };
export const TEST_STACK = exportStack('test', 10_000);
export const BENCH_STACK = exportStack('bench', 20_000);

export function appSettings({ ports }: Stack): Record<string, string> {
  return {
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: functionsAddress({ ports }),
    EXPO_PUBLIC_VIEWER_URL: addressOf(ports.viewer),
    EXPO_PUBLIC_AUTH_URL: addressOf(ports.auth),
    EXPO_PUBLIC_FIRESTORE_URL: addressOf(ports.firestore),
  };
}

export function functionsAddress({ ports }: Pick<Stack, 'ports'>): string {
  return `${addressOf(ports.functions)}/${PROJECT_ID}/us-central1`;
}

export function functionSettings({ ports }: Stack): Record<string, string> {
  return {
    METADATA_SERVER_DETECTION: 'none',
    WEB_URL: addressOf(ports.app),
    SMTP_URL: `smtp://${HOST}:${ports.mail}`,
    MAIL_FROM: 'Drillwright <hello@drillwright.test>',
  };
}
