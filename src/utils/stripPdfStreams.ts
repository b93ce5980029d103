const STREAM_KEYWORD = 'stream';
const DICTIONARY_SEARCH_BYTES = 2_048;
/** Streams that hold PDF objects, which the parser needs or must skip by their length. */
const STRUCTURAL_STREAM = /\/(ObjStm|XRef|EmbeddedFile)\b/;

function readText(bytes: Uint8Array, start: number, end: number): string {
  return String.fromCharCode(...bytes.subarray(Math.max(0, start), end));
}

/** The offset of each `stream` in `bytes`, including those inside `endstream`. */
function findKeywordOffsets(bytes: Uint8Array): number[] {
  const [firstByte, secondByte] = [STREAM_KEYWORD.charCodeAt(0), STREAM_KEYWORD.charCodeAt(1)];
  const offsets: number[] = [];
  let offset = bytes.indexOf(firstByte);
  while (offset >= 0) {
    if (
      bytes[offset + 1] === secondByte &&
      readText(bytes, offset, offset + STREAM_KEYWORD.length) === STREAM_KEYWORD
    ) {
      offsets.push(offset);
    }
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offsets;
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const result = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

/**
 * Returns a copy of the PDF `bytes` without the data of its images, fonts and page contents.
 * pdf-lib scans or decrypts that data byte by byte, which takes half a minute for 20 MB on an engine
 * without a JIT compiler, such as Hermes. `Uint8Array.indexOf` is native code.
 */
export function stripPdfStreams(bytes: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let chunkStart = 0;
  let previousOffset = 0;
  let dataStart: number | null = null;
  for (const offset of findKeywordOffsets(bytes)) {
    const dataEnd = offset - 'end'.length;
    if (readText(bytes, dataEnd, offset) === 'end') {
      if (dataStart !== null) {
        chunks.push(bytes.subarray(chunkStart, dataStart));
        chunkStart = dataEnd;
      }
      dataStart = null;
    } else {
      const searchStart = Math.max(previousOffset, offset - DICTIONARY_SEARCH_BYTES);
      const dictionary = readText(bytes, searchStart, offset).trimEnd();
      const isRemovable = dictionary.endsWith('>>') && !STRUCTURAL_STREAM.test(dictionary);
      dataStart = isRemovable ? offset + STREAM_KEYWORD.length : null;
    }
    previousOffset = offset;
  }
  return concatenateChunks([...chunks, bytes.subarray(chunkStart)]);
}
