import { RecoveryMetricCard } from '@/components/domain/charts/RecoveryMetricCard';
import { RATING_SCALES } from '@/components/domain/checkIn/RatingField';
import { listOptions } from '@/components/ui/Chips';
import { EmptyView } from '@/components/ui/EmptyView';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatDate } from '@/rules/format';
import { listMetricSeries } from '@/rules/recovery/metricSeries';
import type { CoachedMemberDetail } from '@/store/api/generated';

const VISIBLE_CHECK_IN_COUNT = 7;

export function RecoverySection({ detail }: { detail: CoachedMemberDetail }) {
  const { member, recoveryDays } = detail;
  const seriesList = listMetricSeries(recoveryDays, member.today.localDate);
  const checkIns = detail.checkIns.slice(-VISIBLE_CHECK_IN_COUNT).reverse();

  return (
    <>
      {seriesList.map((series) => (
        <RecoveryMetricCard key={series.metric} series={series} />
      ))}
      {checkIns.length > 0 && (
        <RowGroup label="Latest check-ins">
          {checkIns.map((checkIn, index) => (
            <ListRow
              key={index}
              title={formatDate(checkIn.localDate, 'long')}
              subtitle={describeRatings(checkIn)}
            />
          ))}
        </RowGroup>
      )}
      {!member.isWearableDataShared && (
        <EmptyView title="Not shared" message="They keep their wearable data private." />
      )}
      {member.isWearableDataShared && seriesList.length === 0 && (
        <EmptyView title="No readings" message="No wearable has reported in the past two weeks." />
      )}
    </>
  );
}

function describeRatings(ratings: Record<keyof typeof RATING_SCALES, number>): string {
  return listOptions(RATING_SCALES)
    .map((scale) => `${RATING_SCALES[scale].label} ${ratings[scale]}/5`)
    .join(' · ');
}
