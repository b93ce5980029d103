import type {ExpertSummary, FileSummary} from '@heemfolio/contract';
import {useInfiniteQuery} from '@tanstack/react-query';
import type {FileFilter} from '../services/fileLists';
import {useAccount} from './useRuntime';

function rowsOf({pages}: {pages: {items: FileSummary[]}[]}): ExpertSummary[] {
  return pages.flatMap(page => page.items).filter(file => file.audience === 'expert');
}

/** The expert's inbox, page by page. */
export function useFileList(filter: FileFilter) {
  const {lists, queries} = useAccount();
  return useInfiniteQuery({...lists.inbox(filter), select: rowsOf}, queries);
}
