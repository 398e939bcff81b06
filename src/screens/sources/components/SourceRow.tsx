import React from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow, SwitchRow } from '../../../components/ListRow';
import { t } from '../../../i18n';
import type { GlyphName, TintName } from '../../../model/icon';
import type { SourceId } from '../../../model/source';
import { findSource } from '../../../sources/source-list';
import { selectSourceStatus } from '../../../store/catalog/catalog-selectors';
import type { SourceStatus } from '../../../store/catalog/catalog-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectOriginalShortcuts } from '../../../store/search/source-selectors';
import { sourceSwitched } from '../../../store/settings-slice';
import { GrantButton } from './GrantButton';

const SOURCE_ICONS: Record<SourceId, [GlyphName, TintName]> = {
  contact: ['user', 'pink'],
  app: ['layout-grid', 'blue'],
  custom: ['zap', 'amber'],
  chat: ['message-circle', 'green'],
  widget: ['link', 'orange'],
  integration: ['plug', 'violet'],
  setting: ['settings', 'teal'],
  app_shortcut: ['app-window', 'blue'],
  assistant: ['sparkles', 'violet'],
  local_search: ['map-pin', 'amber'],
  file: ['file-text', 'red'],
  recent_search: ['history', 'gray'],
};

function describeStatus(status: SourceStatus, count: number): string {
  switch (status) {
    case 'loading':
      return t('common.loading');
    case 'ready':
      return t('common.itemCount', { count });
    case 'truncated':
      return t('sources.limitReached', { count });
    case 'needs_permission':
      return t('sources.needsPermission');
    case 'failed':
      return t('sources.failed');
  }
}

interface SourceRowProps {
  id: SourceId;
}

export function SourceRow({ id }: SourceRowProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectSourceStatus(state, id));
  const itemCount = useAppSelector(
    state => selectOriginalShortcuts(state, id).length,
  );
  const isOn = useAppSelector(
    state => !state.settings.disabledSources.includes(id),
  );
  const permission = findSource(id)?.permission;
  const [glyph, tint] = SOURCE_ICONS[id];
  const content = {
    title: t(`common.sourceNames.${id}`),
    subtitle: describeStatus(status, itemCount),
    leading: <IconTile icon={glyph} tint={tint} />,
  };

  return isOn && permission && status === 'needs_permission' ? (
    <ListRow
      {...content}
      trailing={<GrantButton permission={permission} name={content.title} />}
    />
  ) : (
    <SwitchRow
      {...content}
      subtitleColor={status === 'failed' ? 'danger' : 'muted'}
      isOn={isOn}
      onChange={() => dispatch(sourceSwitched({ source: id, isOn: !isOn }))}
    />
  );
}
