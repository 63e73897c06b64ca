import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { ApiClient } from '../services/api/client';
import type { TripEngine } from '../services/trip/engine';

/** Objects that live as long as the process, with or without a mounted view. */
export interface Services {
  api: ApiClient;
  queryClient: QueryClient;
  tripEngine: TripEngine;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
