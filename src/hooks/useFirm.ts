import {useQuery} from '@tanstack/react-query';
import {useRuntime} from './useRuntime';

export function useFirm() {
  const {backend} = useRuntime();
  return useQuery({queryKey: ['firm'], queryFn: () => backend.call('getFirm', {})});
}
