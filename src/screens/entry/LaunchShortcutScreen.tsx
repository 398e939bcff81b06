import {
  type RouteProp,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, { useEffect } from 'react';
import { ActivityIndicator, Pressable, ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { t } from '../../i18n';
import type { RootRoutes } from '../../navigation/routes';
import { useCloseOnBack } from '../../navigation/useCloseOnBack';
import type { PermissionId } from '../../services/permissions';
import { useServices } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';
import { usePermission } from '../sources/usePermission';
import { type LaunchFailure, useShortcutLaunch } from './useShortcutLaunch';

interface PermissionButtonProps {
  permission: PermissionId;
}

function PermissionButton({
  permission,
}: PermissionButtonProps): React.JSX.Element {
  const { actionLabel, grant } = usePermission(permission);
  return <Button label={actionLabel} onPress={grant} />;
}

function FailureCard({
  title,
  message,
  permission,
}: LaunchFailure): React.JSX.Element {
  const navigation = useNavigation();
  const { host } = useServices();
  return (
    <Card className="max-h-[80%] w-[86%] max-w-sm">
      <ScrollView contentContainerClassName="gap-2 px-5 pb-2 pt-6">
        <View aria-live="polite" className="items-center gap-2 pb-4">
          <IconTile icon={TriangleAlert} tint="amber" size={48} />
          <AppText role="heading" variant="heading" className="text-center">
            {title}
          </AppText>
          <AppText color="muted" className="text-center">
            {message}
          </AppText>
        </View>
        {permission && <PermissionButton permission={permission} />}
        <Button
          variant={permission ? 'secondary' : 'primary'}
          label={t('sources.launch.search')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('Overlay', {}))
          }
        />
        <Button
          variant="muted"
          label={t('common.close')}
          onPress={host.close}
        />
      </ScrollView>
    </Card>
  );
}

/** Dims the launcher, and closes Keyhop on a tap. Screen readers use Close. */
function Scrim(): React.JSX.Element {
  const { host } = useServices();
  const { isDark } = useTheme();
  // The light theme's dark status icons would vanish on the scrim.
  useEffect(() => {
    host.setDarkSystemBars(true);
    return () => host.setDarkSystemBars(isDark);
  }, [host, isDark]);
  return (
    <Pressable
      testID="scrim"
      accessible={false}
      tabIndex={-1}
      onPress={host.close}
      className="absolute inset-0 bg-black opacity-50"
    />
  );
}

/** Opens the shortcut behind a home-screen icon. The launcher stays visible beneath. */
export function LaunchShortcutScreen(): React.JSX.Element {
  const { params } = useRoute<RouteProp<RootRoutes, 'LaunchShortcut'>>();
  const { host } = useServices();
  const { colors } = useTheme();
  const failure = useShortcutLaunch(params.shortcutId);
  useCloseOnBack(host.close);

  return (
    <View className="flex-1 items-center justify-center">
      {failure ? (
        <>
          <Scrim />
          <FailureCard {...failure} />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('sources.launch.opening')}
          color={colors.primary}
        />
      )}
    </View>
  );
}
