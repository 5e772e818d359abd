import { ZONE_STYLES } from '@/components/domain/wearables/zoneStyles';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatZoneRange, ZONES } from '@/rules/wearables/heartRateZones';

export function ZoneList({ maxHeartRate }: { maxHeartRate: number }) {
  return (
    <RowGroup label="Your zones">
      {ZONES.map((zone) => (
        <ListRow
          key={zone}
          leading={<IconTile text={String(zone)} color={ZONE_STYLES[zone].color} />}
          title={ZONE_STYLES[zone].name}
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
