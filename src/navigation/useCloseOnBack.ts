import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Makes Back call `onClose`, instead of showing the Keyhop screen beneath this one. */
export function useCloseOnBack(onClose: () => void): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          onClose();
        }
      }),
    [navigation, onClose],
  );
}
