import { CommonActions, useNavigation } from '@react-navigation/native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { RootRoutes } from '@/navigation/routes';
import type { ColorName } from '@/theme/colors';

interface SettingRowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  subtitle?: string;
  route: ParameterlessRoute;
}

type ParameterlessRoute = {
  [Name in keyof RootRoutes]: RootRoutes[Name] extends undefined ? Name : never;
}[keyof RootRoutes];

/** A row that opens a screen. */
export function SettingRow({ icon, color, route, ...texts }: SettingRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...texts}
      leading={<IconTile icon={icon} color={color} />}
      onPress={() => navigation.dispatch(CommonActions.navigate(route))}
    />
  );
}
