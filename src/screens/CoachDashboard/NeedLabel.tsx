import { StatusLabel, type StatusLabelProps } from '@/components/ui/StatusLabel';
import type { NeedDescription } from '@/rules/coaching/roster';

const NEED_STYLES: Record<NeedDescription['need'], Omit<StatusLabelProps, 'label'>> = {
  safety: { icon: 'warning', color: 'danger' },
  escalation: { icon: 'chatbubble', color: 'mental' },
  video: { icon: 'videocam', color: 'spirit' },
  pain: { icon: 'bandage', color: 'physical' },
  inactive: { icon: 'moon', color: 'achievement' },
};

export function NeedLabel({ need, label }: NeedDescription) {
  return <StatusLabel label={label} {...NEED_STYLES[need]} />;
}
