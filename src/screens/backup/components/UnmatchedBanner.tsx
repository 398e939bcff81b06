import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import React from 'react';
import { Banner } from '../../../components/Banner';
import { t } from '../../../i18n';
import { selectSourceState } from '../../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../../store/hooks';

/** Tells of restored contacts and apps that this phone does not have yet. */
export function UnmatchedBanner(): React.JSX.Element | null {
  const navigation = useNavigation();
  const identities = useAppSelector(
    state => state.backupHistory.unmatchedIdentities,
  );
  const contactStatus = useAppSelector(
    state => selectSourceState(state, 'contact').status,
  );
  if (identities.length === 0) {
    return null;
  }
  const needsContacts =
    contactStatus === 'needs_permission' &&
    identities.some(({ type }) => type === 'contact');
  const sourcesAction = {
    label: t('backup.openSources'),
    onPress: () => navigation.navigate('Sources'),
  };
  return (
    <Banner
      icon={Hourglass}
      tint="amber"
      title={t('backup.unmatched', { count: identities.length })}
      message={t(
        needsContacts
          ? 'backup.unmatchedNeedsContacts'
          : 'backup.unmatchedMessage',
      )}
      actions={needsContacts ? [sourcesAction] : []}
    />
  );
}
