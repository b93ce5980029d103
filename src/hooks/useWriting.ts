import {faultsOf, writingSchema} from '@heemfolio/contract';
import type {Thread} from '../types/queue.types';
import {useFaultText} from './useErrorText';
import {useQueue} from './useQueue';
import {useUnsentInput} from './useUnsentInput';

/** The text in the composer of `thread`. It is stored as it is typed, and queued by `send`. */
export function useWriting(fileId: string, thread: Thread) {
  const queue = useQueue();
  const faultText = useFaultText();
  const [text, setText] = useUnsentInput(fileId, thread);
  const parsed = writingSchema.shape.text.safeParse(text);
  const fault = parsed.error && faultsOf(parsed.error).find(({code}) => code !== 'required');

  function send(): void {
    if (parsed.success) {
      void queue.sendText(fileId, thread, parsed.data);
      setText('');
    }
  }

  return {text, setText, send, canSend: parsed.success, error: fault && faultText(fault.code)};
}

export type Writing = ReturnType<typeof useWriting>;
