import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useShowToast } from '@/components/ui/ToastHost';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectCatalog } from '@/store/member/selectors';

import { version } from '../../../../package.json';

/** It renders nothing until the server's operator has set an address. */
export function ContactGroup() {
  const { operatingSystem } = useServices();
  const showToast = useShowToast();
  const { contactEmail } = useAppSelector(selectCatalog);
  if (!contactEmail) {
    return null;
  }
  const composeEmail = () =>
    operatingSystem
      .openUrl(`mailto:${contactEmail}?subject=${encodeURIComponent(`Tercet ${version}`)}`)
      .catch(() => showToast({ message: `No mail app is set up. Write to ${contactEmail}.` }));
  return (
    <RowGroup label="Contact">
      <ListRow
        leading={<IconTile icon="mail-outline" />}
        title="Write to us"
        subtitle={contactEmail}
        onPress={composeEmail}
      />
    </RowGroup>
  );
}
