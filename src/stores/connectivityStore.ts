import { createMemoryStore } from './persistence';

/** Offline means that the API cannot be reached, whatever the device's connection says. */
export const useConnectivityStore = createMemoryStore({ isOffline: false });

export function setApiReachable(isReachable: boolean): void {
  if (useConnectivityStore.getState().isOffline === isReachable) {
    useConnectivityStore.setState({ isOffline: !isReachable });
  }
}
