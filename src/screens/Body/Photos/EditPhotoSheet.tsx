import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { useAppDispatch } from '@/hooks/useStore';
import type { Photo } from '@/store/api/generated';
import { savePhoto } from '@/store/body/photos';

import { PhotoFields } from './PhotoFields';

export function EditPhotoSheet({ photo, onClose }: { photo: Photo; onClose: () => void }) {
  const { id, storageKey, pose, takenOn } = photo;
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { details: { pose, takenOn } } });
  const { field } = useController({ control: form.control, name: 'details' });
  const { submitForm, isSubmitting, formError } = useServerSubmit(form, async ({ details }) => {
    await dispatch(savePhoto({ id, storageKey, ...details }));
    onClose();
  });

  return (
    <Sheet title="Edit photo" onClose={onClose}>
      <PhotoFields details={field.value} onChange={field.onChange} />
      <ErrorText message={formError} />
      <Button label="Save changes" isBusy={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
