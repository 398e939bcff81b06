import React from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import type { PermissionId } from '../../../services/permissions';
import { usePermission } from '../usePermission';

interface GrantButtonProps {
  permission: PermissionId;
  /** What the permission is for, which tells the buttons apart for screen readers. */
  name: string;
}

export function GrantButton({
  permission,
  name,
}: GrantButtonProps): React.JSX.Element {
  const { actionLabel, grant } = usePermission(permission);
  return (
    <Button
      size="small"
      label={actionLabel}
      accessibilityLabel={t('sources.permission.grantNamed', { name })}
      onPress={grant}
    />
  );
}
