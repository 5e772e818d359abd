import { ActivityIndicator } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { RequestState } from '@/hooks/useRequest';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

interface RequestRowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  subtitle: string;
  request: RequestState;
  onPress: () => void;
}

/** A row that starts a request, spins while it is pending and shows why it failed. */
export function RequestRow({ icon, color, request, onPress, ...texts }: RequestRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...texts}
      leading={<IconTile icon={icon} color={color} />}
      trailing={
        request.isPending ? (
          <ActivityIndicator aria-label="Working" color={colors.accent} />
        ) : undefined
      }
      onPress={request.isPending ? undefined : onPress}
    >
      <ErrorText message={request.errorMessage} />
    </ListRow>
  );
}
