import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useGetUnreadCountQuery } from '@/store/notifications/inbox';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_SHOWN_COUNT = 9;

/** The bell, with the number of unread notifications. */
export function InboxButton() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount ?? 0;
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.button}
    >
      <Icon name="notifications-outline" size={24} />
      {unreadCount > 0 && (
        <View style={[styles.counter, { backgroundColor: colors.physical }]}>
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  counter: {
    position: 'absolute',
    top: 4,
    left: 23,
    minWidth: 17,
    borderRadius: 9,
    paddingHorizontal: 4,
  },
  count: { fontSize: 10.5, lineHeight: 17, textAlign: 'center' },
});
