import {createContext} from 'react';

/** `scrollToField(view, control)` of the enclosing FormScreen, or null. */
export const FieldScrollContext = createContext(null);
