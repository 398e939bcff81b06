import Palette from 'lucide-react-native/icons/palette';
import React, { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import {
  type ShortcutAppearance,
  ShortcutSummary,
} from '../../../components/ShortcutSummary';
import { useIsNarrow } from '../../../components/useIsNarrow';
import type { DetailValues } from '../../../custom-shortcuts/form-values';
import { t } from '../../../i18n';
import { truncateTitle } from '../../../model/shortcut-title';
import { resolveCustomIcon } from '../../../sources/custom-icon';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../../store/hooks';
import { IconSheet } from '../components/IconSheet';

interface PreviewSectionProps {
  /** The row before the form's name and icon are applied. */
  shortcut: ShortcutAppearance;
  defaultIconLabel: string;
}

/** The shortcut as search shows it, and the way to its icon. */
export function PreviewSection({
  shortcut,
  defaultIconLabel,
}: PreviewSectionProps): React.JSX.Element {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const apps = useAppSelector(selectInstalledApps);
  const title = useWatch<DetailValues, 'title'>({ name: 'title' });
  const { field } = useController<DetailValues, 'icon'>({ name: 'icon' });
  const icon = field.value
    ? resolveCustomIcon(field.value, apps)
    : shortcut.icon;

  function handleOpenSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Section title={t('shortcuts.editor.preview')}>
      <View className="flex-row items-center pr-1">
        <View className="min-h-row flex-1 flex-row items-center gap-3 py-1.5 pl-3.5">
          <ShortcutSummary
            shortcut={{
              ...shortcut,
              icon,
              title: truncateTitle(title) || shortcut.title,
            }}
          />
        </View>
        {isNarrow ? (
          <IconButton
            icon={Palette}
            variant="tonal"
            label={t('shortcuts.icon.change')}
            onPress={handleOpenSheet}
          />
        ) : (
          <Button
            variant="text"
            size="small"
            label={t('shortcuts.icon.change')}
            onPress={handleOpenSheet}
          />
        )}
      </View>
      {isSheetOpen && (
        <IconSheet
          icon={icon}
          isDefault={field.value === null}
          defaultIcon={shortcut.icon}
          defaultIconLabel={defaultIconLabel}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
