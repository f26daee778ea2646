/** After a reload, a browser refuses sound and vibration until the page has been touched. */
export const maySignal = (): boolean => navigator.userActivation?.hasBeenActive ?? true;
