// `npm run build` replaces this with the worker that keeps the app for offline use.
// The Expo dev server serves it as it is, so that nothing is cached while code changes.
