import { useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useShowToast } from '@/components/ui/ToastHost';
import { useRequest } from '@/hooks/useRequest';
import { deleteRecoveryData } from '@/store/account/account';

import { RequestRow } from './RequestRow';

export function DeleteRecoveryRow() {
  const request = useRequest();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RequestRow
        icon="pulse-outline"
        color="danger"
        title="Delete recovery data"
        subtitle="Sleep, HRV and resting heart rate"
        request={request}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Delete recovery data?"
          message="Every reading goes, and past scores lose their recovery points. Your wearables are disconnected. Workouts and streaks stay."
          confirmLabel="Delete readings"
          onConfirm={() =>
            request.runThunk(deleteRecoveryData(), () =>
              showToast({ message: 'Recovery data deleted' }),
            )
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
