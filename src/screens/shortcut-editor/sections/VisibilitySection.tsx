import React from 'react';
import { SwitchRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  pinChanged,
  visibilityChanged,
} from '../../../store/search/customizations-slice';
import {
  selectHiddenIds,
  selectPinnedIds,
} from '../../../store/search/ranking-selectors';

interface VisibilitySectionProps {
  id: string;
}

export function VisibilitySection({
  id,
}: VisibilitySectionProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const pinnedIds = useAppSelector(selectPinnedIds);
  const hiddenIds = useAppSelector(selectHiddenIds);
  return (
    <Section
      title={t('shortcuts.editor.inSearch')}
      footer={t('shortcuts.editor.appliesAtOnce')}
    >
      <SwitchRow
        title={t('shortcuts.editor.pin')}
        subtitle={t('shortcuts.editor.pinHint')}
        isOn={pinnedIds.has(id)}
        onChange={isPinned => dispatch(pinChanged({ id, isPinned }))}
      />
      <SwitchRow
        title={t('shortcuts.editor.hide')}
        subtitle={t('shortcuts.editor.hideHint')}
        isOn={hiddenIds.has(id)}
        onChange={isHidden => dispatch(visibilityChanged({ id, isHidden }))}
      />
    </Section>
  );
}
