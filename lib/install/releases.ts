/** A phone gets the app, and each new release, from its store. */
export function followReleases(_onWaiting: (switchOver: () => void) => void): void {}
