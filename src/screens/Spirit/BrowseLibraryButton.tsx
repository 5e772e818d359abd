import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';

export function BrowseLibraryButton() {
  const navigation = useNavigation();
  const openLibrary = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Spirit' }));
  return <Button label="Browse sessions" isCompact onPress={openLibrary} />;
}
