import React from 'react';
import { ActivityIndicator, View } from 'react-native';
import { t } from '../i18n';
import type { TintName } from '../model/icon';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import type { LineIconSource } from './LineIcon';

interface EmptyStateProps {
  icon: LineIconSource;
  tint?: TintName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A card that says why nothing is here, and what to do next. */
export function EmptyState({
  icon,
  tint,
  title,
  message,
  action,
}: EmptyStateProps): React.JSX.Element {
  return (
    <Card className="items-center gap-3 px-6 py-6">
      <IconTile icon={icon} tint={tint} size={48} />
      <View className="gap-0.5">
        <AppText variant="title" className="text-center">
          {title}
        </AppText>
        <AppText variant="caption" color="muted" className="text-center">
          {message}
        </AppText>
      </View>
      {action && <Button size="small" {...action} />}
    </Card>
  );
}

interface LoadingStateProps {
  message?: string;
}

export function LoadingState({
  message = t('common.loading'),
}: LoadingStateProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Card className="items-center gap-3 px-6 py-8">
      <ActivityIndicator aria-label={message} color={colors.primary} />
      <AppText variant="caption" color="muted" className="text-center">
        {message}
      </AppText>
    </Card>
  );
}
