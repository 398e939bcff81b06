import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ShortcutIcon } from '../../../components/ShortcutIcon';
import { StatusPill } from '../../../components/StatusPill';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { t } from '../../../i18n';
import type { Provider } from '../../../integrations/catalog';
import { useTheme } from '../../../theme/ThemeProvider';
import { describeItemKinds, describeSummary, getNotice } from '../card-text';
import { useCardActions } from '../hooks/useCardActions';
import { useIntegration } from '../hooks/useIntegration';

const STATUS_COLORS = {
  disconnected: 'muted',
  connecting: 'primary',
  connected: 'success',
  syncing: 'primary',
  error: 'danger',
  reauth: 'warning',
} as const;

const BUTTON_VARIANTS = {
  connect: 'primary',
  reconnect: 'primary',
  disconnect: 'muted',
  cancel: 'muted',
  sync: 'secondary',
  add: 'secondary',
} as const;

interface IntegrationCardProps {
  provider: Provider;
  /** Opens the provider's own screen; absent on that screen. */
  onOpen?: () => void;
}

export function IntegrationCard({
  provider,
  onOpen,
}: IntegrationCardProps): React.JSX.Element {
  const state = useIntegration(provider);
  const actions = useCardActions(state, onOpen);
  const notice = getNotice(state);
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { name } = provider;
  const headerClass = `flex-row gap-3 px-3.5 pb-1.5 pt-3.5 ${isNarrow ? 'items-start' : 'items-center'}`;
  // A button without a surface aligns its label, not its padding, with the pill.
  const hasTrailingTextButton =
    actions.length > 0 &&
    BUTTON_VARIANTS[actions[actions.length - 1].type] === 'muted';

  const pill = (
    <StatusPill
      label={t(`integrations.status.${state.status}`)}
      color={STATUS_COLORS[state.status]}
    />
  );
  const header = (
    <>
      <ShortcutIcon icon={state.icon} />
      <View className="flex-1 items-start">
        <View className="max-w-full flex-row items-center gap-0.5">
          <AppText variant="title" className="shrink">
            {name}
          </AppText>
          {onOpen && <ChevronRight size={16} color={colors.muted} />}
        </View>
        <AppText variant="caption" color="muted">
          {describeItemKinds(provider)}
        </AppText>
        {isNarrow && <View className="pt-1.5">{pill}</View>}
      </View>
      {!isNarrow && pill}
    </>
  );

  return (
    <Card testID={`integration-${provider.id}`}>
      {onOpen ? (
        <Touchable onPress={onOpen} className={headerClass}>
          {header}
        </Touchable>
      ) : (
        <View className={headerClass}>{header}</View>
      )}
      {notice && (
        <AppText
          aria-live="polite"
          variant="caption"
          color={notice.color}
          className="px-3.5 pt-1"
        >
          {notice.message}
        </AppText>
      )}
      <View
        className={`flex-row flex-wrap items-center justify-end gap-x-2 pb-2 pl-3.5 ${hasTrailingTextButton ? 'pr-1' : 'pr-3.5'}`}
      >
        <AppText
          aria-live="polite"
          variant="caption"
          color="muted"
          className="grow py-1"
        >
          {describeSummary(state)}
        </AppText>
        <View className="max-w-full flex-row flex-wrap justify-end">
          {actions.map(({ type, onPress }) => (
            <Button
              key={type}
              size="small"
              variant={BUTTON_VARIANTS[type]}
              label={t(`integrations.actions.${type}`)}
              accessibilityLabel={t(`integrations.actionLabels.${type}`, {
                name,
              })}
              onPress={onPress}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
