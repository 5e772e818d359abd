import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useGetUnreadCountQuery } from '@/store/notifications/inbox';
import { useTheme } from '@/theme/ThemeScope';

const MAX_SHOWN_COUNT = 9;

/** The bell, with the number of unread notifications. */
export function InboxButton() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.counter, { backgroundColor: colors.physical }]}>
          <Text
            variant="captionStrong"
            color="onAccent"
            allowFontScaling={false}
            style={styles.count}
          >
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    pointerEvents: 'none',
    top: 4,
    left: 23,
    minWidth: 17,
    borderRadius: 9,
    paddingHorizontal: 4,
  },
  count: { fontSize: 10.5, lineHeight: 17, textAlign: 'center' },
});
