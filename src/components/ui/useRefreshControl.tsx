import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme/ThemeScope';

/** Returns the pull-to-refresh control, which spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
