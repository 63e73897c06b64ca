import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type { NetworkAdapter } from '../../src/models/adapters';

/**
 * `offline` is airplane mode. In the other faults the device stays connected: `timeout` never
 * answers, `captivePortal` answers 200 with HTML, and `serverError` answers 500.
 */
export type NetworkCondition = 'online' | 'offline' | 'timeout' | 'captivePortal' | 'serverError';

export interface FakeNetwork extends NetworkAdapter {
  setCondition(condition: NetworkCondition): void;
}

export function createFakeNetwork(apiUrl: string, onlineTransport?: AxiosAdapter): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let condition: NetworkCondition = 'online';

  const transport: AxiosAdapter = async (config) => {
    const response = { config, headers: {}, statusText: '' };
    switch (condition) {
      case 'online':
        return (onlineTransport ?? getAdapter('xhr'))(config);
      case 'offline':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'timeout':
        throw new AxiosError(
          `timeout of ${config.timeout}ms exceeded`,
          AxiosError.ECONNABORTED,
          config,
        );
      case 'captivePortal':
        return { ...response, status: 200, data: '<html><body>Recarga tu saldo</body></html>' };
      case 'serverError':
        return {
          ...response,
          status: 500,
          data: { code: 'internal_error', message: 'Simulated fault' },
        };
    }
  };

  return {
    apiUrl,
    transport,
    watchConnection(listener) {
      listeners.add(listener);
      listener(condition !== 'offline');
      return () => listeners.delete(listener);
    },
    setCondition(nextCondition) {
      condition = nextCondition;
      listeners.forEach((listener) => listener(condition !== 'offline'));
    },
  };
}
