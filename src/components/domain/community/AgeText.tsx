import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { formatAge } from '@/rules/community/formatAge';
import { selectNowMs } from '@/store/member/deviceSlice';

/** How long ago `instant` was, updated every minute. */
export function AgeText({ instant }: { instant: string }) {
  const age = useAppSelector((state) => formatAge(instant, selectNowMs(state)));
  return <Text variant="caption">{age}</Text>;
}
