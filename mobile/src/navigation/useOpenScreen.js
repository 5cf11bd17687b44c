import {createContext, useContext} from 'react';

export const OpenScreenContext = createContext(null);

/**
 * Returns `openScreen(name, params)`. Unlike `navigation.navigate`, it reaches a tab from any
 * screen, and it waits for a screen that belongs to a later account stage.
 */
export function useOpenScreen() {
  return useContext(OpenScreenContext);
}
