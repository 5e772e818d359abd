import { Column, Row } from '@/components/ui/Layout';
import { StatusLabel, type StatusLabelProps } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { selectUser } from '@/store/member/selectors';
import type { DeliveryStatus } from '@/store/outbox/outbox';

import { MemberAvatar } from './MemberAvatar';

interface QueuedContentHeaderProps {
  status: DeliveryStatus;
  offlineLabel: string;
  avatarSize: number;
}

/** The author and delivery status of the member's unsent post or comment. */
export function QueuedContentHeader({
  status,
  offlineLabel,
  avatarSize,
}: QueuedContentHeaderProps) {
  const user = useAppSelector(selectUser);
  const statusLabels: Record<DeliveryStatus, StatusLabelProps> = {
    sending: { icon: 'cloud-upload-outline', label: 'Posting', color: 'accent' },
    offline: { icon: 'cloud-offline-outline', label: offlineLabel, color: 'accent' },
    delayed: { icon: 'time-outline', label: 'Trying again shortly', color: 'accent' },
    rejected: { icon: 'alert-circle-outline', label: 'Not posted', color: 'danger' },
  };
  return (
    <Row>
      <MemberAvatar member={user} size={avatarSize} />
      <Column isFlexible>
        <Text variant="label" numberOfLines={1}>
          {user.displayName}
        </Text>
        <StatusLabel {...statusLabels[status]} />
      </Column>
    </Row>
  );
}
