import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** The device adapters that the entry point passed in: storage, location, notifier and so on. */
export function useServices() {
  return useContext(ServicesContext);
}
