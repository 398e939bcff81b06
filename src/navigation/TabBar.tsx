import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Plug from 'lucide-react-native/icons/plug';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { t } from '../i18n';
import { useTheme } from '../theme/ThemeProvider';
import { useIsKeyboardShown } from './KeyboardInset';
import type { TabRoutes } from './routes';

const TAB_ICONS = { Search, Shortcuts: Zap, Integrations: Plug, Settings };

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): React.JSX.Element {
  const { colors } = useTheme();
  const isKeyboardShown = useIsKeyboardShown();
  const padding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  if (isKeyboardShown) {
    return <View className="bg-background" style={padding} />;
  }
  return (
    <View role="tablist" className="flex-row bg-card" style={padding}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const Icon = TAB_ICONS[name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 pb-2 pt-2.5"
          >
            <View
              className={`h-8 w-[60px] items-center justify-center overflow-hidden rounded-pill ${isSelected ? 'bg-primary-soft' : 'bg-transparent'}`}
            >
              <Icon size={22} color={colors[color]} />
            </View>
            <AppText variant="tag" color={color} numberOfLines={1}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
