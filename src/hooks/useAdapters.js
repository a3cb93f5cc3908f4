import { useContext } from 'react';
import { AdaptersContext } from '../context/AdaptersContext.js';

/** Returns the hardware adapters that the entry point handed to App. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
