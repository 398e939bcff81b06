import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { StatusPill } from '../../../components/StatusPill';
import { t } from '../../../i18n';
import type { TintName } from '../../../model/icon';
import { usePermission } from '../usePermission';
import { GrantButton } from './GrantButton';

interface PermissionRowProps {
  permission: 'usage' | 'phone';
  icon: LucideIcon;
  tint: TintName;
}

/** A permission that improves a source, which also works without it. */
export function PermissionRow({
  permission,
  icon,
  tint,
}: PermissionRowProps): React.JSX.Element {
  const { isGranted } = usePermission(permission);
  const title = t(`sources.extras.${permission}.title`);
  return (
    <ListRow
      title={title}
      subtitle={t(`sources.extras.${permission}.subtitle`)}
      leading={<IconTile icon={icon} tint={tint} />}
      trailing={
        isGranted ? (
          <StatusPill color="success" label={t('sources.extras.granted')} />
        ) : (
          <GrantButton permission={permission} name={title} />
        )
      }
    />
  );
}
