import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import React, { useEffect, useState } from 'react';
import { IconTile } from '../../../components/IconTile';
import { SwitchRow } from '../../../components/ListRow';
import { t } from '../../../i18n';
import { useServices } from '../../../store/hooks';

/** Android holds this setting, so the switch reads it back after each change. */
export function SearchAppSwitch(): React.JSX.Element {
  const { homeScreen } = useServices();
  const [isListed, setIsListed] = useState(false);
  useEffect(() => {
    void homeScreen.isSearchAppListed().then(setIsListed);
  }, [homeScreen]);

  async function handleChange(isOn: boolean): Promise<void> {
    await homeScreen.setSearchAppListed(isOn);
    setIsListed(await homeScreen.isSearchAppListed());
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
