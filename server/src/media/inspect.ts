import {checkUploadSize} from '@heemfolio/contract';

/** Enough for a signature, and for the dimensions of nearly every JPEG. */
const HEAD_BYTES = 65_536;

/** Forwards `content`, records its size and first bytes, and throws once it exceeds `freeBytes`. */
export function inspectContent(content: AsyncIterable<Buffer>, freeBytes: number) {
  const result = {head: Buffer.alloc(0), sizeBytes: 0};
  async function* generateChunks() {
    for await (const chunk of content) {
      result.sizeBytes += chunk.length;
      checkUploadSize(result.sizeBytes, freeBytes);
      if (result.head.length < HEAD_BYTES) {
        result.head = Buffer.concat([result.head, chunk]);
      }
      yield chunk;
    }
  }
  return {chunks: generateChunks(), result};
}
