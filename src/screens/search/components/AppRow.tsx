import React, { memo } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import type { SearchProvider } from '../../../app-search/provider';
import { parseScope } from '../../../app-search/query-scope';
import { Card } from '../../../components/Card';
import { IconLabelButton } from '../../../components/IconLabelButton';
import { ShortcutIcon } from '../../../components/ShortcutIcon';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { selectEnabledProviders } from '../../../store/app-search/provider-selectors';
import { searchInApp } from '../../../store/app-search/recent-search-thunks';
import { useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/ThemeProvider';
import type { RunLaunch } from '../hooks/useLaunch';
import { useQueryStore } from '../query-store';
import { TapBarrier } from './TapBarrier';

const SCREEN_MARGIN = 12;
const MIN_COLUMN_WIDTH = { labelled: 64, compact: 50 };
/** In row widths, centred on the visible one. */
const RENDER_WINDOW_SIZE = 2;

interface AppRowProps {
  /** Leaves out the names, where the keyboard leaves little room. */
  isCompact: boolean;
  runLaunch: RunLaunch;
}

/** The apps that can run the typed query. It does not render again on a keystroke. */
export const AppRow = memo(function AppRowContent({
  isCompact,
  runLaunch,
}: AppRowProps): React.JSX.Element {
  const { getQuery } = useQueryStore();
  const providers = useAppSelector(selectEnabledProviders);
  const { fontScale } = useTheme();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const minWidth = isCompact
    ? MIN_COLUMN_WIDTH.compact
    : MIN_COLUMN_WIDTH.labelled * Math.max(fontScale, 1);
  // The last column is cut in half, which shows that the row scrolls.
  const columnCount = Math.floor(rowWidth / minWidth - 0.5) + 0.5;
  const columnStyle = { width: rowWidth / columnCount };

  function handleSelect(provider: SearchProvider): void {
    const { text } = getQuery();
    // A keyword with nothing after it is an ordinary query here.
    const query = parseScope(text, providers)?.query || text.trim();
    runLaunch(searchInApp(provider, query));
  }

  function renderProvider(provider: SearchProvider): React.JSX.Element {
    const label = t('appSearch.searchIn', { name: provider.name });
    return isCompact ? (
      <Touchable
        aria-label={label}
        onPress={() => handleSelect(provider)}
        className="h-12 items-center justify-center rounded-control"
      >
        <ShortcutIcon icon={provider.icon} size={32} />
      </Touchable>
    ) : (
      <IconLabelButton
        icon={provider.icon}
        label={provider.name}
        accessibilityLabel={label}
        onPress={() => handleSelect(provider)}
        className="my-1"
      />
    );
  }

  return (
    <TapBarrier className="px-3">
      <Card testID="app-row">
        <FlatList
          horizontal
          data={providers}
          keyExtractor={provider => provider.id}
          // Fills the window, so that no second batch delays the first keystroke.
          initialNumToRender={Math.ceil(
            (columnCount * (RENDER_WINDOW_SIZE + 1)) / 2,
          )}
          windowSize={RENDER_WINDOW_SIZE}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => (
            <View style={columnStyle}>{renderProvider(item)}</View>
          )}
        />
      </Card>
    </TapBarrier>
  );
});
