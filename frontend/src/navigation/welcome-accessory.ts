import { createContext, type ReactNode } from 'react';

/** Content that an entry point adds below the Welcome screen's sign-in form. */
export const WelcomeAccessoryContext = createContext<ReactNode>(null);
