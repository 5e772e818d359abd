import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { describeHrv, listNeeds } from '@/rules/coaching/roster';
import type { CoachedMember } from '@/store/api/generated';

import { NeedLabel } from './NeedLabel';

interface MemberSignalsProps {
  member: CoachedMember;
  /** Shows the change from the HRV baseline as an arrow and a percentage, for a list row. */
  isCompact?: boolean;
}

/** Why a member needs their coach, and their last HRV. */
export function MemberSignals({ member, isCompact = false }: MemberSignalsProps) {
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
          {isCompact && hrv.changePct ? (
            <View accessible role="img" aria-label={hrv.comparison}>
              <StatusLabel
                icon={hrv.changePct < 0 ? 'trending-down' : 'trending-up'}
                label={`${Math.abs(hrv.changePct)}%`}
                color={hrv.isLow ? 'physical' : 'foregroundMuted'}
              />
            </View>
          ) : (
            <Text variant="captionStrong" color={hrv.isLow ? 'physical' : undefined}>
              {hrv.comparison}
            </Text>
          )}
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
