import { useNavigation } from '@react-navigation/native';

import { PillarTaskRow, type PillarTaskProps } from '@/components/domain/PillarTaskRow';

export function SpiritTask(props: PillarTaskProps) {
  const navigation = useNavigation();
  const openTab = () => navigation.navigate('Tabs', { screen: 'Spirit' });
  return (
    <PillarTaskRow
      {...props}
      pillar="spirit"
      title="Be still"
      subtitle="5 min"
      actionLabel="Begin"
      onPress={openTab}
    />
  );
}
