import { useNavigation } from '@react-navigation/native';

import { PillarTaskRow, type PillarTaskProps } from '@/components/domain/PillarTaskRow';

export function MentalTask(props: PillarTaskProps) {
  const navigation = useNavigation();
  const openTab = () => navigation.navigate('Tabs', { screen: 'Mental' });
  return (
    <PillarTaskRow
      {...props}
      pillar="mental"
      title="Write"
      subtitle="A few lines"
      actionLabel="Begin"
      onPress={openTab}
    />
  );
}
