import {MINUTE_MS, isInLuxembourg, parsePostcode, type Coordinates} from '@heemfolio/contract';
import {keepPreviousData, skipToken, useMutation, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {PropertyForm} from '../types/draft.types';
import {isAbroad} from '../utils/propertyForm';
import {useApi} from './useApi';
import {useDebounced} from './useDebounced';
import {useDevice} from './useDevice';

const SEARCH_PAUSE_MS = 120;
const PLACE_PAUSE_MS = 400;

/** A failure shows at once, since typing by hand is always possible. */
const LOOKUP = {retry: false, staleTime: MINUTE_MS, gcTime: MINUTE_MS};

export function useAddressSearch(text: string) {
  const api = useApi();
  const q = useDebounced(text, SEARCH_PAUSE_MS);
  return useQuery({
    ...LOOKUP,
    queryKey: ['addresses', 'search', q],
    queryFn: q ? ({signal}) => api.call('searchAddresses', {query: {q}}, {signal}) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useNearbyAddresses(query: Coordinates) {
  const api = useApi();
  return useQuery({
    ...LOOKUP,
    queryKey: ['addresses', 'nearby', query],
    queryFn: ({signal}) => api.call('listNearbyAddresses', {query}, {signal}),
  });
}

/** The server's coordinates for an address typed by hand, once it has a postcode and a locality. */
export function usePlacement(form: PropertyForm) {
  const api = useApi();
  const {addressLine, postcode, locality} = form;
  const typed = useMemo(
    () => ({addressLine, postcode, locality}),
    [addressLine, postcode, locality],
  );
  const isSettled = useDebounced(typed, PLACE_PAUSE_MS) === typed;
  const isComplete = parsePostcode(postcode) !== null && locality.trim() !== '' && !isAbroad(form);
  const {data, isLoading} = useQuery({
    ...LOOKUP,
    queryKey: ['addresses', 'place', typed],
    queryFn: ({signal}) => api.call('placeAddress', {query: typed}, {signal}),
    enabled: isComplete && isSettled,
  });
  return {place: data?.place ?? null, isPlacing: isComplete && (!isSettled || isLoading)};
}

/** Asks the phone where it is. A position abroad is of no use, so it counts as a failure. */
export function useMyLocation(onFound: (position: Coordinates) => void) {
  const {location} = useDevice();
  const {mutate, reset, data, isError, isPending} = useMutation({
    async mutationFn() {
      const answer = await location.current();
      const isOutside = answer.outcome === 'found' && !isInLuxembourg(answer.position);
      return isOutside ? ({outcome: 'abroad'} as const) : answer;
    },
  });
  const outcome = isError ? 'unavailable' : data?.outcome;
  return {
    isLocating: isPending,
    failure: outcome === 'found' ? undefined : outcome,
    forget: reset,
    locate: () =>
      mutate(undefined, {
        onSuccess: answer => answer.outcome === 'found' && onFound(answer.position),
      }),
  };
}
