import {useEffect, useEffectEvent} from 'react';
import {useDevice} from './useDevice';

/** Also reports the tap that launched the app, so mount it once navigation is ready. */
export function useNotificationTap(onOpen: (fileId: string) => void): void {
  const {notifier} = useDevice();
  const open = useEffectEvent(onOpen);
  useEffect(() => notifier.onOpen(fileId => open(fileId)), [notifier]);
}
