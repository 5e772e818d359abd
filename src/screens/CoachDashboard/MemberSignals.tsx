import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { describeHrv, listNeeds } from '@/rules/coaching/roster';
import type { CoachedMember } from '@/store/api/generated';

import { NeedLabel } from './NeedLabel';

/** Why a member needs their coach, and their last HRV. */
export function MemberSignals({ member }: { member: CoachedMember }) {
  const needs = listNeeds(member);
  const hrv = member.lastHrv && describeHrv(member.lastHrv, member.today.localDate);
  return (
    <>
      {needs.length > 0 && (
        <Row gap={10} style={styles.wrapping}>
          {needs.map((description) => (
            <NeedLabel key={description.need} {...description} />
          ))}
        </Row>
      )}
      {hrv ? (
        <Row gap={6} style={styles.wrapping}>
          <Text variant="caption">{hrv.reading}</Text>
          <Text variant="captionStrong" color={hrv.isLow ? 'physical' : undefined}>
            {hrv.comparison}
          </Text>
        </Row>
      ) : (
        <Text variant="caption">
          {member.isWearableDataShared ? 'No HRV reading' : 'HRV not shared'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wrapping: { flexWrap: 'wrap', rowGap: 0 } });
