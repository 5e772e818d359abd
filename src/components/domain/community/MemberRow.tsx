import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { Author } from '@/store/api/generated';

import { MemberAvatar } from './MemberAvatar';

interface MemberRowProps {
  member: Author;
  subtitle?: string;
  action?: { label: string; onPress: () => void };
}

export function MemberRow({ member, subtitle, action }: MemberRowProps) {
  return (
    <ListRow
      leading={<MemberAvatar member={member} size={40} />}
      title={member.displayName}
      subtitle={subtitle}
      maxLineCount={2}
      trailing={
        action && (
          <Button
            {...action}
            variant="text"
            isCompact
            accessibilityLabel={`${action.label} ${member.displayName}`}
          />
        )
      }
    />
  );
}
