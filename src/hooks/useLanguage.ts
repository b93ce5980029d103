import {useStore} from 'zustand';
import {useRuntime} from './useRuntime';

export function useLanguage() {
  const {status, setLanguage} = useRuntime();
  return {language: useStore(status, state => state.language), setLanguage};
}
