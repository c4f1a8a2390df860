import {createContext, useContext} from 'react';

export const PlatformContext = createContext(null);

/** Returns the adapters that the entry point handed to App. */
export const usePlatform = () => useContext(PlatformContext);
