import { createContext } from 'react';

/** The bottom padding that keeps a Screen's scrolling content clear of the tab and home bars. */
export const ContentInsetContext = createContext(0);
