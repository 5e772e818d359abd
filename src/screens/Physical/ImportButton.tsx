import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';

/** The action of an empty workout history. */
export function ImportButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Import workouts"
      icon="enter-outline"
      variant="outlined"
      color="accent"
      isCompact
      onPress={() => navigation.navigate('Import')}
    />
  );
}
