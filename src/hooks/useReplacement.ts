import {storePhoto} from '../services/photos.service';
import type {SendingItem} from '../types/queue.types';
import {mediaProblemOf} from '../utils/mediaProblem';
import {showToast} from '../utils/showToast';
import {useDevice} from './useDevice';
import {useMediaProblemText} from './useMediaProblemText';
import {usePdfIntake} from './usePdfIntake';
import {useQueue} from './useQueue';

/** Asks for another photo or PDF, and queues it in a failed item's place. */
export function useReplacement(fileId: string) {
  const device = useDevice();
  const queue = useQueue();
  const intake = usePdfIntake();
  const problemText = useMediaProblemText();

  async function replacePhoto(itemId: string): Promise<void> {
    const [picture] = await device.gallery.pick(1);
    if (picture) {
      await queue.replace(
        fileId,
        itemId,
        await storePhoto(device, picture.uri, queue.folderOf(fileId)),
      );
    }
  }

  function replace(item: SendingItem, title: string): void {
    if (item.target.kind === 'photo') {
      replacePhoto(item.id).catch((error: unknown) =>
        showToast('error', problemText(mediaProblemOf(error))),
      );
    } else {
      intake.start('any', {
        title,
        folder: queue.folderOf(fileId),
        onPdf: pdf => void queue.replace(fileId, item.id, pdf),
      });
    }
  }

  return {intake, replace};
}
