// Replaces expo-linking. Like the native module, it returns the most recently received URL.

const listeners = new Set();
let latestUrl = null;

export const createURL = (path) => `drillwright://${path}`;
export const getLinkingURL = () => latestUrl;
export const useLinkingURL = () => latestUrl;

export function addEventListener(_type, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function emitUrl(url) {
  latestUrl = url;
  listeners.forEach((listener) => listener({ url }));
}
