import { createContext } from 'react';

/** What the navigator tells a screen: its default title, how to go back, and whether tabs lie below it. */
export const PlaceContext = createContext({});

/** The app-wide parts of every screen: `topBar` at a desk, and the `strip` under the header. */
export const ChromeContext = createContext({});
