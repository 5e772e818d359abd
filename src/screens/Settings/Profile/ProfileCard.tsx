import { useNavigation } from '@react-navigation/native';

import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Monogram } from '@/components/ui/Monogram';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { selectUser } from '@/store/member/selectors';

export function ProfileCard() {
  const navigation = useNavigation();
  const { id, displayName, email } = useAppSelector(selectUser);
  return (
    <Card onPress={() => navigation.navigate('ProfileEditor', { field: 'displayName' })}>
      <Row gap={12}>
        <Monogram name={displayName} size={52} />
        <Column isFlexible gap={2}>
          <Text variant="cardTitle" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          <SyncMarker collection="users" recordId={id} />
        </Column>
        <Icon name="create-outline" color="foregroundSubtle" />
      </Row>
    </Card>
  );
}
