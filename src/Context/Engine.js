import { createContext, useContext } from 'react';

export const EngineContext = createContext(null);

export const UserSessionContext = createContext(null);

export const useEngine = () => useContext(EngineContext);

export const useServices = () => useEngine().services;

/** The signed-in user's queue, photos, drafts and API. */
export const useUserSession = () => useContext(UserSessionContext);
