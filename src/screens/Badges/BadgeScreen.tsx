import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BadgeEmblem } from '@/components/domain/badges/BadgeEmblem';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBadges } from '@/hooks/useBadges';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { getProgressFraction, isEarned } from '@/rules/badges/progress';
import { formatDate } from '@/rules/format';
import { getLocalDate } from '@/rules/localDate';
import type { Badge } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';
import { toTint } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

import { BADGE_CATEGORIES, describeBadgeProgress } from './labels';

export function BadgeScreen({ route }: ScreenProps<'Badge'>) {
  const { badges, query } = useBadges();
  const badge = badges?.find(({ type }) => type === route.params.badgeType);
  return badge ? (
    <BadgeDetail badge={badge} status={<QueryStatus query={query} hasContent />} />
  ) : (
    <PendingScreen query={query} />
  );
}

function BadgeDetail({ badge, status }: { badge: Badge; status: ReactNode }) {
  const navigation = useNavigation();
  const { timeZone } = useAppSelector(selectUser);
  const { colors } = useTheme();
  const emblemSize = useWindowDimensions().height / 5;
  const footer = (
    <>
      <Button
        variant="outlined"
        label="All badges"
        onPress={() => navigation.navigate('Badges', undefined, { pop: true })}
      />
      {isEarned(badge) && (
        <Button
          label="Share with the community"
          icon="share-outline"
          onPress={() => navigation.navigate('NewPost', { badge })}
        />
      )}
    </>
  );
  return (
    <Screen header={<OnlineTopBar />} footer={footer}>
      {status}
      <Entrance style={styles.content}>
        <View style={[styles.halo, { backgroundColor: toTint(colors.achievement, 0.1) }]}>
          <View style={[styles.halo, { backgroundColor: colors.surface }]}>
            <BadgeEmblem badge={badge} size={emblemSize} isLocked={!isEarned(badge)} />
          </View>
        </View>
        <Column gap={4}>
          <Text variant="overline" color="achievement" isCentered>
            {BADGE_CATEGORIES[badge.category].label}
          </Text>
          <Text variant="screenTitle" role="heading" isCentered>
            {badge.title}
          </Text>
          <Text color="foregroundMuted" isCentered>
            {badge.description}
          </Text>
        </Column>
        {badge.earnedAt ? (
          <Text variant="label" color="achievement" isCentered>
            Earned on {formatDate(getLocalDate(new Date(badge.earnedAt), timeZone), 'medium')}
          </Text>
        ) : (
          <Column gap={8} style={styles.progress}>
            <ProgressBar
              label="Progress"
              fraction={getProgressFraction(badge)}
              color="achievement"
            />
            <Text variant="label" color="foregroundMuted" isCentered>
              {describeBadgeProgress(badge)}
            </Text>
          </Column>
        )}
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
  halo: { borderRadius: '50%', padding: 22 },
  progress: { width: '70%' },
});
