import {expect, it} from 'vitest';
import {freeBuffer} from './freeBuffer';

it('detaches a buffer that covers all of its memory', () => {
  const buffer = Buffer.alloc(16);
  freeBuffer(buffer);
  expect(buffer.buffer.byteLength).toBe(0);
});

it('keeps memory that the buffer covers only in part', () => {
  const parent = Buffer.alloc(4, 'abcd');
  freeBuffer(parent.subarray(1));
  expect(String(parent)).toBe('abcd');
});
