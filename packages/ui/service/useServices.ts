import type { Services } from '@core/services/createServices';
import { createContext, use } from 'react';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside the app');
  return services;
}
