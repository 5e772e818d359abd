import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { PillarRing } from '@/components/domain/pillars/PillarRing';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { ScreenProps } from '@/navigation/routes';
import { searchMembers, summarizeRoster } from '@/rules/coaching/roster';
import { listDonePillars } from '@/rules/pillarDay';
import type { CoachedMember, PillarDay } from '@/store/api/generated';
import { REFETCH_ON_MOUNT, useGetCoachDashboardQuery } from '@/store/coaching/dashboardApi';

import { MemberSignals } from './MemberSignals';
import { QueueTiles } from './QueueTiles';

const getGroupLabel = (member?: CoachedMember) =>
  member && (member.need === 'none' ? 'On track' : 'Needs you');

export function CoachDashboardScreen({ navigation }: ScreenProps<'CoachDashboard'>) {
  const query = useGetCoachDashboardQuery(undefined, REFETCH_ON_MOUNT);
  const dashboard = query.data;
  const [searchText, setSearchText] = useState('');
  const matches = searchMembers(dashboard?.members ?? [], searchText);
  const hasMembers = Boolean(dashboard?.members.length);

  function renderMember(member: CoachedMember, index: number) {
    const groupLabel = getGroupLabel(member);
    const isFirst = groupLabel !== getGroupLabel(matches[index - 1]);
    return (
      <>
        {isFirst && (
          <Row style={styles.group}>
            <Text variant="overline" role="heading">
              {groupLabel}
            </Text>
            <Text variant="overline" aria-hidden>
              Score today
            </Text>
          </Row>
        )}
        <RowGroupItem isFirst={isFirst} isLast={groupLabel !== getGroupLabel(matches[index + 1])}>
          <ListRow
            leading={<MemberAvatar member={member} size={40} />}
            title={member.displayName}
            maxLineCount={2}
            trailing={<ScoreRing day={member.today} />}
            onPress={() => navigation.navigate('CoachedMember', { memberId: member.id })}
          >
            <MemberSignals member={member} />
          </ListRow>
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

function ScoreRing({ day }: { day: PillarDay }) {
  return (
    <PillarRing
      size={44}
      donePillars={listDonePillars(day)}
      label={`Alignment ${day.score} of 100`}
    >
      <Text variant="captionStrong" allowFontScaling={false}>
        {day.score}
      </Text>
    </PillarRing>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', justifyContent: 'space-between', paddingTop: 12, paddingBottom: 8 },
});
