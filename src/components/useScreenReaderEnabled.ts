import {createContext, useContext} from 'react';

export const ScreenReaderContext = createContext(false);

export function useScreenReaderEnabled(): boolean {
  return useContext(ScreenReaderContext);
}
