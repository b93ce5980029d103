import {Refusal, type ExpertFile, type OwnerFile, type ValuationFile} from '@heemfolio/contract';
import {useQuery} from '@tanstack/react-query';
import {useAccount} from './useRuntime';

function asOwnerFile(file: ValuationFile): OwnerFile {
  if (file.audience !== 'owner') {
    throw new Refusal('forbidden');
  }
  return file;
}

function asExpertFile(file: ValuationFile): ExpertFile {
  if (file.audience !== 'expert') {
    throw new Refusal('forbidden');
  }
  return file;
}

/** Offline, `data` is the stored copy and `error` is set too. An erased file has no data. */
export function useFile(fileId: string) {
  const {reader, queries} = useAccount();
  return useQuery(reader.query(fileId), queries);
}

export function useOwnerFile(fileId: string) {
  const {reader, queries} = useAccount();
  return useQuery({...reader.query(fileId), select: asOwnerFile}, queries);
}

export function useExpertFile(fileId: string) {
  const {reader, queries} = useAccount();
  return useQuery({...reader.query(fileId), select: asExpertFile}, queries);
}
