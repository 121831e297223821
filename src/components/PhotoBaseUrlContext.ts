import {createContext} from 'react';

/** The address that photo paths are resolved against, without a trailing slash. */
export const PhotoBaseUrlContext = createContext('');
