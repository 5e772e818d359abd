import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/rules/format';
import { getLocalDate } from '@/rules/localDate';
import { selectUser } from '@/store/member/selectors';

import { SettingRow } from '../SettingRow';
import { DeleteRecoveryRow } from './DeleteRecoveryRow';
import { ExportRow } from './ExportRow';

export function AccountScreen() {
  const { email, createdAt, timeZone } = useAppSelector(selectUser);
  const signUpMonth = formatDate(getLocalDate(new Date(createdAt), timeZone), 'month');
  return (
    <Screen header={<OnlineTopBar />}>
      <ScreenTitle title="Account" description={`A member since ${signUpMonth}.`} />
      <RowGroup label="Signing in">
        <ListRow leading={<IconTile icon="mail-outline" />} title="Email" subtitle={email} />
        <SettingRow icon="key-outline" title="Change password" route="ChangePassword" />
      </RowGroup>
      <RowGroup label="Your records">
        <ExportRow />
      </RowGroup>
      <RowGroup label="Delete">
        <DeleteRecoveryRow />
        <SettingRow
          icon="trash-outline"
          color="danger"
          title="Delete account"
          subtitle="Everything, for good"
          route="DeleteAccount"
        />
      </RowGroup>
    </Screen>
  );
}
