import {createContext, useContext} from 'react';

/** False while the app is in the background or interrupted. */
export const AppActiveContext = createContext(true);

export function useIsAppActive(): boolean {
  return useContext(AppActiveContext);
}
