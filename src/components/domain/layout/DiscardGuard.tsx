import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set it once the form is saved. The screen then closes without a confirmation. */
  isSaved: boolean;
}

/** Asks before a form with unsaved changes is left by any button or gesture. */
export function DiscardGuard({ hasChanges, isSaved }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) {
      // With a target, the action closes this screen even when another has opened above it.
      navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
    }
  }, [isSaved, navigation]);

  return (
    blockedAction && (
      <ConfirmationSheet
        title="Leave without saving?"
        message="Your changes here will not be kept."
        confirmLabel="Discard changes"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
