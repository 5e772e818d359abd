import { Monogram } from '@/components/ui/Monogram';
import type { Author } from '@/store/api/generated';

const AVATAR_COLORS = ['physical', 'mental', 'spirit', 'brand', 'achievement'] as const;

/** Another member's initial, in a color derived from their id. */
export function MemberAvatar({ member, size }: { member: Author; size?: number }) {
  const color = AVATAR_COLORS[parseInt(member.id.slice(-4), 16) % AVATAR_COLORS.length];
  return <Monogram name={member.displayName} size={size} color={color} variant="tinted" />;
}
