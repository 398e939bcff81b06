import { useEffect, useState } from 'react';
import { useServices } from '../../../store/hooks';

/** False until the network's state is known. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}
