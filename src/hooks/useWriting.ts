import {useRef, useState} from 'react';
import {newId} from '../utils/newId';
import {useFileAction} from './useFileAction';

/** A text being written. Sending the same words again reuses their id, so a lost reply doubles nothing. */
export function useWriting(fileId: string, call: 'sendMessage' | 'addPrivateNote') {
  const {run, isBusy} = useFileAction(fileId);
  const [text, setText] = useState('');
  const unconfirmed = useRef<{id: string; text: string}>(null);

  async function send(): Promise<void> {
    const body = unconfirmed.current?.text === text ? unconfirmed.current : {id: newId(), text};
    unconfirmed.current = body;
    if (await run(api => api.call(call, {params: {id: fileId}, body}))) {
      unconfirmed.current = null;
      setText(current => (current === body.text ? '' : current));
    }
  }

  return {text, setText, send, isBusy, hasText: text.trim() !== ''};
}

export type Writing = ReturnType<typeof useWriting>;
