import { StyleSheet, View } from 'react-native';

import { AgeText } from '@/components/domain/community/AgeText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Notification } from '@/store/api/generated';
import { useTheme } from '@/theme/ThemeScope';

import { NOTIFICATION_KINDS } from './notificationKinds';
import { useOpenNotification } from './useOpenNotification';

export function NotificationRow({ notification }: { notification: Notification }) {
  const { id, title, body, target, isRead, createdAt } = notification;
  const { colors } = useTheme();
  const openNotification = useOpenNotification();
  const icon = NOTIFICATION_KINDS.find(({ kind }) => kind === notification.kind)?.icon;
  return (
    <ListRow
      leading={
        <IconTile
          icon={icon ?? 'notifications-outline'}
          color={isRead ? 'foregroundSubtle' : 'achievement'}
        />
      }
      title={title}
      titleColor={isRead ? 'foregroundMuted' : 'foreground'}
      trailing={
        !isRead && (
          <View
            role="img"
            aria-label="Unread"
            style={[styles.dot, { backgroundColor: colors.physical }]}
          />
        )
      }
      onPress={() =>
        openNotification({ notificationId: id, targetType: target.type, targetId: target.id })
      }
    >
      <Text color="foregroundMuted" numberOfLines={3}>
        {body}
      </Text>
      <AgeText instant={createdAt} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
