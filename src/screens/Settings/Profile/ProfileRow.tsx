import { useNavigation } from '@react-navigation/native';

import { PROFILE_QUESTIONS } from '@/components/domain/profile/ProfileQuestion';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ProfileField } from '@/rules/profile';

/** Shows one onboarding answer and opens its question. */
export function ProfileRow({ field, answer }: { field: ProfileField; answer: string }) {
  const navigation = useNavigation();
  const { label, icon } = PROFILE_QUESTIONS[field];
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={label}
      subtitle={answer || 'None'}
      onPress={() => navigation.navigate('ProfileEditor', { field })}
    />
  );
}
