import { createContext } from 'react';

/** The upper limit on the system's text scale for all text below it. A fixed bar lowers it. */
export const MaxFontScaleContext = createContext(2);
