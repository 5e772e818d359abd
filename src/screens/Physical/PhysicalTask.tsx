import { useNavigation } from '@react-navigation/native';

import { PillarTaskRow, type PillarTaskProps } from '@/components/domain/PillarTaskRow';

export function PhysicalTask(props: PillarTaskProps) {
  const navigation = useNavigation();
  const openTab = () => navigation.navigate('Tabs', { screen: 'Physical' });
  return (
    <PillarTaskRow
      {...props}
      pillar="physical"
      title="Train"
      subtitle="About 50 min"
      actionLabel="Begin"
      onPress={openTab}
    />
  );
}
