import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import React, { useEffect, useState } from 'react';
import { IconTile } from '../../../components/IconTile';
import { SwitchRow } from '../../../components/ListRow';
import { useToast } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import { useServices } from '../../../store/hooks';

/** Android holds this setting, so the switch reads it back after each change. */
export function SearchAppSwitch(): React.JSX.Element {
  const { homeScreen } = useServices();
  const showToast = useToast();
  const [isListed, setIsListed] = useState(false);
  useEffect(() => {
    homeScreen.isSearchAppListed().then(setIsListed, () => setIsListed(false));
  }, [homeScreen]);

  async function handleChange(isOn: boolean): Promise<void> {
    try {
      await homeScreen.setSearchAppListed(isOn);
      setIsListed(await homeScreen.isSearchAppListed());
    } catch {
      showToast({ message: t('onboarding.launcher.searchAppFailed') });
    }
  }

  return (
    <SwitchRow
      leading={<IconTile icon={LayoutGrid} tint="teal" />}
      title={t('onboarding.launcher.searchApp')}
      subtitle={t('onboarding.launcher.searchAppHint')}
      isOn={isListed}
      onChange={handleChange}
    />
  );
}
