import { ZONE_STYLES } from '@/components/domain/wearables/zoneStyles';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatZoneRange, ZONES, type Zone } from '@/rules/wearables/heartRateZones';

const ZONE_DESCRIPTIONS: Record<Zone, string> = {
  1: 'Warm-up pace',
  2: 'You can chat freely',
  3: 'Short sentences',
  4: 'A few words at a time',
  5: 'Brief bursts only',
};

export function ZoneList({ maxHeartRate }: { maxHeartRate: number }) {
  return (
    <RowGroup label="Your zones, in bpm">
      {ZONES.map((zone) => (
        <ListRow
          key={zone}
          leading={<IconTile text={String(zone)} color={ZONE_STYLES[zone].color} />}
          title={ZONE_STYLES[zone].name}
          subtitle={ZONE_DESCRIPTIONS[zone]}
          trailing={
            <Text variant="label" color="foregroundMuted" isTabular maxFontSizeMultiplier={1.3}>
              {formatZoneRange(zone, maxHeartRate)}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}
