import { listOptions } from '@/components/ui/Chips';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ReportReason } from '@/store/api/generated';

const REASON_ICONS: Record<ReportReason, IconName> = {
  spam: 'megaphone-outline',
  harassment: 'hand-left-outline',
  harmfulAdvice: 'medkit-outline',
  inappropriate: 'eye-off-outline',
  other: 'help-circle-outline',
};

interface ReportReasonsProps<Reason extends ReportReason> {
  labels: Record<Reason, string>;
  onSelect: (reason: NoInfer<Reason>) => void;
}

export function ReportReasons<Reason extends ReportReason>({
  labels,
  onSelect,
}: ReportReasonsProps<Reason>) {
  return (
    <RowGroup>
      {listOptions(labels).map((reason) => (
        <ListRow
          key={reason}
          leading={<IconTile icon={REASON_ICONS[reason]} color="achievement" />}
          title={labels[reason]}
          onPress={() => onSelect(reason)}
        />
      ))}
    </RowGroup>
  );
}
