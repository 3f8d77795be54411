/** Phone builds are updated by installing a new build. */
export const useAppUpdate = () => null;

export function keepAppOffline() {}
