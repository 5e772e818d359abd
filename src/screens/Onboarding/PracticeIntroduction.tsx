import { PILLAR_ICONS, PILLAR_LABELS } from '@/components/domain/pillars/pillarLabels';
import { PillarRing } from '@/components/domain/pillars/PillarRing';
import { Entrance } from '@/components/ui/Entrance';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { PILLARS } from '@/rules/pillarDay';
import { formatTimeZone } from '@/rules/profile';
import type { Pillar } from '@/store/api/generated';
import { SECTION_GAP } from '@/theme/metrics';

const PILLAR_DESCRIPTIONS: Record<Pillar, string> = {
  physical: 'A workout or a short challenge',
  mental: 'A few written lines',
  spirit: 'A few quiet minutes',
};

/** The last step of onboarding. */
export function PracticeIntroduction({ name, timeZone }: { name: string; timeZone: string }) {
  return (
    <Entrance style={{ gap: SECTION_GAP }}>
      <PillarRing size={88} isAnimated />
      <ScreenTitle
        title={`You’re ready, ${name}`}
        description="Each day has three parts. Each one fills an arc of your ring."
      />
      <RowGroup>
        {PILLARS.map((pillar) => (
          <ListRow
            key={pillar}
            leading={<IconTile icon={PILLAR_ICONS[pillar]} color={pillar} />}
            title={PILLAR_LABELS[pillar]}
            subtitle={PILLAR_DESCRIPTIONS[pillar]}
          />
        ))}
      </RowGroup>
      <Notice
        icon="time-outline"
        message={`Your day ends at midnight, ${formatTimeZone(timeZone)} time. It follows your phone when you travel.`}
      />
    </Entrance>
  );
}
