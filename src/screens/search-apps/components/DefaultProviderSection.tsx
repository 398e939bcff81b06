import React, { useState } from 'react';
import { NavigationRow, RadioRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { ShortcutIcon } from '../../../components/ShortcutIcon';
import { t } from '../../../i18n';
import {
  selectDefaultProvider,
  selectProviders,
} from '../../../store/app-search/provider-selectors';
import { defaultProviderChanged } from '../../../store/app-search/search-providers-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function DefaultProviderSection(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const providers = useAppSelector(selectProviders);
  const defaultProvider = useAppSelector(selectDefaultProvider);
  const [isChoosing, setIsChoosing] = useState(false);
  const choices = [
    ...providers.filter(({ category }) => category === 'web'),
    ...providers.filter(entry => entry.category !== 'web' && entry.isEnabled),
  ];

  function handleSelect(id: string): void {
    dispatch(defaultProviderChanged(id));
    setIsChoosing(false);
  }

  return (
    <Section title={t('appSearch.list.default')}>
      <NavigationRow
        leading={<ShortcutIcon icon={defaultProvider.icon} />}
        title={defaultProvider.name}
        subtitle={t('appSearch.list.defaultHint')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet
          label={t('appSearch.list.default')}
          onClose={() => setIsChoosing(false)}
        >
          {choices.map(({ id, name, icon, isDefault }) => (
            <RadioRow
              key={id}
              leading={<ShortcutIcon icon={icon} />}
              title={name}
              isSelected={isDefault}
              onSelect={() => handleSelect(id)}
            />
          ))}
        </Sheet>
      )}
    </Section>
  );
}
