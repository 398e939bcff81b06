import { type RouteProp, useRoute } from '@react-navigation/native';
import React from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootRoutes } from '../../navigation/routes';
import { useCloseOnBack } from '../../navigation/useCloseOnBack';
import { useServices } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';
import { SearchPanel } from './components/SearchPanel';

/** Search over the launcher or another app. Each opening mounts a new one. */
export function OverlayScreen(): React.JSX.Element {
  const { params } = useRoute<RouteProp<RootRoutes, 'Overlay'>>();
  const { host } = useServices();
  const { overlayOpacity } = useTheme();
  const insets = useSafeAreaInsets();
  useCloseOnBack(host.close);

  // A press that no control inside takes is a tap outside. Screen readers use Back.
  return (
    <Pressable
      testID="overlay"
      accessible={false}
      tabIndex={-1}
      onPress={host.close}
      className="flex-1"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View
        className="absolute inset-0 bg-background"
        style={{ opacity: overlayOpacity }}
      />
      <SearchPanel isOverlay initialText={params.text} />
    </Pressable>
  );
}
