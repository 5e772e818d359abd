import { useState } from 'react';

import { useSave } from '@/components/domain/status/useSave';
import { useAppSelector } from '@/hooks/useStore';
import { updateProfile } from '@/store/member/profile';
import { selectUser } from '@/store/member/selectors';

import { GuidelinesSheet } from './GuidelinesSheet';

/** `runWithGuidelines` calls `publish` once the member has accepted the guidelines. Render `guidelinesSheet`. */
export function useGuidelinesGate(publish: () => void) {
  const { runSave } = useSave();
  const { hasAcceptedGuidelines } = useAppSelector(selectUser);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function acceptGuidelines() {
    setIsSheetOpen(false);
    runSave(updateProfile({ hasAcceptedGuidelines: true }), publish);
  }

  return {
    runWithGuidelines: () => (hasAcceptedGuidelines ? publish() : setIsSheetOpen(true)),
    guidelinesSheet: isSheetOpen && (
      <GuidelinesSheet onAccept={acceptGuidelines} onClose={() => setIsSheetOpen(false)} />
    ),
  };
}
