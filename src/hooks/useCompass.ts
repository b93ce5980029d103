import type {Accuracy, Coordinates} from '@heemfolio/contract';
import {useEffect, useState} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';
import {declinationAt, trueHeading} from '../utils/heading';
import {useDevice} from './useDevice';

export interface CompassReading {
  headingDeg: number;
  accuracy: Accuracy;
}

/** Null until the first sample. */
export type CompassFeed = StoreApi<CompassReading | null>;

/** Samples go to `feed` and not to state, so that the screen does not render again for each. */
export function useCompass({lat, lon}: Coordinates) {
  const {compass} = useDevice();
  const [feed] = useState(() => createStore<CompassReading | null>(() => null));
  const [isMissing, setMissing] = useState(false);

  useEffect(() => {
    const declination = declinationAt({lat, lon});
    return compass.watch(
      ({attitude, accuracy}) =>
        feed.setState({headingDeg: trueHeading(attitude, declination), accuracy}),
      () => setMissing(true),
    );
  }, [compass, feed, lat, lon]);

  return {
    feed,
    isMissing,
    isReady: useStore(feed, reading => reading !== null),
    needsCalibration: useStore(feed, reading => reading?.accuracy === 'low'),
  };
}
