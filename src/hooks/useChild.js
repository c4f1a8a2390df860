import {createContext, useContext} from 'react';

export const ChildContext = createContext(null);

/** Returns the child of the enclosing ChildScope. */
export const useChild = () => useContext(ChildContext);
