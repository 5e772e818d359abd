import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Row } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { ScreenProps } from '@/navigation/routes';
import { searchMembers, summarizeRoster } from '@/rules/coaching/roster';
import type { CoachedMember, MemberNeed } from '@/store/api/generated';
import { REFETCH_ON_MOUNT, useGetCoachDashboardQuery } from '@/store/coaching/dashboardApi';

import { QueueTiles } from './QueueTiles';
import { RosterRow } from './RosterRow';

const GROUP_LABELS: Record<MemberNeed, string> = {
  escalation: 'To answer',
  video: 'To review',
  pain: 'Sore',
  inactive: 'Inactive',
  none: 'On track',
};

export function CoachDashboardScreen({ navigation }: ScreenProps<'CoachDashboard'>) {
  const query = useGetCoachDashboardQuery(undefined, REFETCH_ON_MOUNT);
  const dashboard = query.data;
  const [searchText, setSearchText] = useState('');
  const matches = searchMembers(dashboard?.members ?? [], searchText);
  const hasMembers = Boolean(dashboard?.members.length);

  function renderMember(member: CoachedMember, index: number) {
    const { need } = member;
    const isFirst = need !== matches[index - 1]?.need;
    return (
      <>
        {isFirst && (
          <Row style={styles.group}>
            <Text variant="overline" role="heading">
              {GROUP_LABELS[need]} · {matches.filter((match) => match.need === need).length}
            </Text>
            {index === 0 && (
              <Text variant="overline" aria-hidden>
                Score today
              </Text>
            )}
          </Row>
        )}
        <RowGroupItem isFirst={isFirst} isLast={need !== matches[index + 1]?.need}>
          <RosterRow member={member} />
        </RowGroupItem>
      </>
    );
  }

  return (
    <ListScreen
      header={<OnlineTopBar />}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderMember(item, index)}
      onRefresh={query.refetch}
    >
      <ScreenTitle
        title="Dashboard"
        description={dashboard && summarizeRoster(dashboard.members)}
      />
      <QueryStatus query={query} hasContent={dashboard !== undefined} />
      {dashboard && <QueueTiles dashboard={dashboard} />}
      {hasMembers && (
        <TextField
          label="Search members"
          placeholder="Name"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      {hasMembers && matches.length === 0 && (
        <EmptyView
          title="No match"
          message="None of your members has that name."
          action={<Button label="Clear search" onPress={() => setSearchText('')} />}
        />
      )}
      {dashboard && !hasMembers && (
        <EmptyView
          title="Ready when they are"
          message="New Elite members go to the coach with the fewest. Meanwhile, build the routines you’ll assign."
          action={<Button label="Open routines" onPress={() => navigation.navigate('Routines')} />}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', justifyContent: 'space-between', paddingTop: 12, paddingBottom: 8 },
});
