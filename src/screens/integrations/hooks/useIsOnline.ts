import { useEffect, useState } from 'react';
import { useServices } from '../../../store/hooks';

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}
