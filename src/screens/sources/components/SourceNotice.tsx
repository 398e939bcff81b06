import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { Banner } from '../../../components/Banner';
import { t } from '../../../i18n';
import { MAX_FILE_COUNT } from '../../../sources/file-source';
import type { Source } from '../../../sources/source';
import { selectSourceStatus } from '../../../store/catalog/catalog-selectors';
import { loadSource } from '../../../store/catalog/load-source';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface SourceNoticeProps {
  source: Source;
}

/** Says that a source failed or reached its limit, and is otherwise empty. */
export function SourceNotice({
  source,
}: SourceNoticeProps): React.JSX.Element | null {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectSourceStatus(state, source.id));

  if (status === 'failed') {
    const name = t(`common.sourceNames.${source.id}`);
    return (
      <Banner
        icon={TriangleAlert}
        tint="red"
        title={t('sources.failedTitle', { name })}
        message={t('sources.failedMessage')}
        actions={[
          {
            label: t('common.retry'),
            onPress: () => dispatch(loadSource(source)),
          },
        ]}
      />
    );
  }
  if (status === 'truncated') {
    return (
      <Banner
        icon={Info}
        tint="amber"
        title={t('sources.limitTitle')}
        message={t('sources.limitMessage', { count: MAX_FILE_COUNT })}
      />
    );
  }
  return null;
}
