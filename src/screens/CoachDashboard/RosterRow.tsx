import { useNavigation } from '@react-navigation/native';

import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { PillarRing } from '@/components/domain/pillars/PillarRing';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { listDonePillars } from '@/rules/pillarDay';
import type { CoachedMember } from '@/store/api/generated';

import { MemberSignals } from './MemberSignals';

export function RosterRow({ member }: { member: CoachedMember }) {
  const navigation = useNavigation();
  const { id, displayName, today } = member;
  return (
    <ListRow
      leading={<MemberAvatar member={member} size={40} />}
      title={displayName}
      maxLineCount={2}
      trailing={
        <PillarRing
          size={44}
          donePillars={listDonePillars(today)}
          label={`Alignment ${today.score} of 100`}
        >
          <Text variant="captionStrong" allowFontScaling={false}>
            {today.score}
          </Text>
        </PillarRing>
      }
      onPress={() => navigation.navigate('CoachedMember', { memberId: id })}
    >
      <MemberSignals member={member} isCompact />
    </ListRow>
  );
}
