import {createHash} from 'node:crypto';
import {checkUploadContent, checkUploadSize, type MediaType} from '@heemfolio/contract';

/** Enough for a signature, and for the dimensions of nearly every JPEG. */
const HEAD_BYTES = 65_536;

interface Findings {
  head: Buffer;
  sizeBytes: number;
  sha256: string;
}

/** Passes `content` on while measuring it, and breaks off with a refusal where it is at fault. */
export function inspect(
  content: AsyncIterable<Buffer>,
  expected: {type: MediaType; sha256?: string; freeBytes: number},
) {
  const findings: Findings = {head: Buffer.alloc(0), sizeBytes: 0, sha256: ''};
  async function* chunks() {
    const hash = createHash('sha256');
    for await (const chunk of content) {
      findings.sizeBytes += chunk.length;
      checkUploadSize(findings.sizeBytes, expected.freeBytes);
      if (findings.head.length < HEAD_BYTES) {
        findings.head = Buffer.concat([findings.head, chunk]);
      }
      hash.update(chunk);
      yield chunk;
    }
    findings.sha256 = hash.digest('hex');
    checkUploadContent(findings, expected);
  }
  return {chunks: chunks(), findings};
}
