// The state of the Map's search field and its results.
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { getBoundsCenter } from '../../domain/geo.js';
import { isSearchableQuery } from '../../domain/search.js';
import { useMarkerSearch } from './useMarkerQueries.js';

export const TYPING_DELAY_MS = 250;

export function useMapSearch({ userPosition, bounds }) {
  // The origin is taken at each keystroke, so results do not reload at every fix while driving.
  const [input, setInput] = useState({ text: '', origin: null, isOriginUserPosition: false });
  const [settledInput] = useDebounce(input, TYPING_DELAY_MS);
  const query = settledInput.text.trim();
  const isEnabled = isSearchableQuery(query);
  const { data, error, isFetching, refetch } = useMarkerSearch({
    query,
    origin: settledInput.origin,
    isEnabled,
  });
  const isQueryTooShort = !isSearchableQuery(input.text);

  return {
    ...input,
    setText: (text) =>
      setInput({
        text,
        origin: userPosition ?? getBoundsCenter(bounds),
        isOriginUserPosition: Boolean(userPosition),
      }),
    isQueryTooShort,
    isSearching: !isQueryTooShort && (isFetching || input !== settledInput),
    result: isEnabled && !isQueryTooShort ? data : undefined,
    error,
    retrySearch: refetch,
  };
}
