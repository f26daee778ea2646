import type { Environment } from '@/scripts/run';

// What a static web server has to do for the site. The browser tests run under the same rules.

/** Share codes and team links, which the light viewer answers in place of the app. */
export const VIEWER_PATHS = /^\/[st](\/|\?|$)/;

/** The viewer's full policy is in its `meta` tag, where this one directive has no effect. */
export const VIEWER_POLICY_HEADER = "frame-ancestors 'none'";

const FIREBASE_ORIGINS = ['identitytoolkit', 'securetoken', 'firestore'].map(
  (api) => `https://${api}.googleapis.com`,
);

export function securityHeaders(settings: Environment): Record<string, string> {
  const ownOrigins = [
    settings.EXPO_PUBLIC_FUNCTIONS_URL,
    settings.EXPO_PUBLIC_AUTH_URL,
    settings.EXPO_PUBLIC_FIRESTORE_URL,
  ].flatMap((address) => (address ? new URL(address).origin : []));
  const policy = [
    "default-src 'self'",
    // React Native Web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    `connect-src 'self' ${[...FIREBASE_ORIGINS, ...ownOrigins].join(' ')}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];
  return {
    'Content-Security-Policy': policy.join('; '),
    'Strict-Transport-Security': 'max-age=31536000',
    'X-Content-Type-Options': 'nosniff',
    'Referrer-Policy': 'no-referrer',
    'Permissions-Policy': 'camera=(), microphone=(), geolocation=()',
  };
}

/** To be included in the nginx `server` block whose `root` is the site. */
export function nginxConfig(settings: Environment): string {
  const { 'Content-Security-Policy': appPolicy, ...sharedHeaders } = securityHeaders(settings);
  const headers = Object.entries(sharedHeaders).map(
    ([name, value]) => `add_header ${name} "${value}" always;`,
  );
  return `${headers.join('\n')}
set $policy "${appPolicy}";
add_header Content-Security-Policy $policy always;

# A file with a hash in its name never changes. Anything else is checked on each use.
set $caching "no-cache";
add_header Cache-Control $caching;

gzip on;
gzip_vary on;
gzip_comp_level 6;
gzip_types text/css text/javascript application/javascript image/svg+xml;

location ~ ^/(_expo/|assets/) {
  set $caching "public, max-age=31536000, immutable";
}

# The address holds a share code or token, which must stay out of logs.
location ~ ${VIEWER_PATHS.source} {
  access_log off;
  set $policy "${VIEWER_POLICY_HEADER}";
  try_files $uri /s/index.html;
}

location / {
  try_files $uri /index.html;
}
`;
}
