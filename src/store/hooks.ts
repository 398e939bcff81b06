import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '../services';
import type { AppDispatch, Environment, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) {
    throw new Error('useEnvironment must be called below EnvironmentContext');
  }
  return environment;
}

export function useServices(): Services {
  return useEnvironment().services;
}
