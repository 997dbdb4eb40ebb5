import { useEffect, useEffectEvent } from 'react';
import { useAsk } from '@/components/Dialog';
import { photoFiles } from '@/services/photoFiles';
import { recoverPhoto } from '@/services/photoPicker';
import { useNotebook } from '@/state/NotebookProvider';
import { replacePhoto } from '@/state/photoKeeping';
import { useAttempt } from '@/state/toasts';

/** Offers a photo that was taken just before Android shut the app down. */
export function usePhotoRecovery(): void {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const ask = useAsk();
  const recover = useEffectEvent(() =>
    attempt(async () => {
      const photo = await recoverPhoto();
      if (!photo) return;
      const person = await notebook.getPerson(photo.personId);
      if (
        person &&
        (await ask({ title: `Use the photo you just took for ${person.name}?`, yes: 'Use photo' }))
      ) {
        await replacePhoto(person.photoUri, photo.uri, (name) => notebook.setPhoto(person.id, name));
      }
      photoFiles.discardTemporary(photo.uri);
    }),
  );
  useEffect(() => void recover(), []);
}
