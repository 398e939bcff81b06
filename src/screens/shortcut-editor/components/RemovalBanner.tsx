import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { Banner } from '../../../components/Banner';
import { t } from '../../../i18n';

interface RemovalBannerProps {
  message: string;
}

/** Says that the shortcut was removed while its form was open. */
export function RemovalBanner({
  message,
}: RemovalBannerProps): React.JSX.Element {
  return (
    <Banner
      icon={TriangleAlert}
      tint="amber"
      title={t('shortcuts.editor.missingTitle')}
      message={message}
    />
  );
}
