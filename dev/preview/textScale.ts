import {Dimensions} from 'react-native';
import {simulator} from './simulator';

function applyTextScale(): void {
  const {textScale} = simulator.getState();
  // Set on the body, so that modals inherit it; `scalableText` in vite.config.mts reads it.
  document.body.style.setProperty('--text-scale', String(textScale));
  // react-native-web reports a `fontScale` of 1 after every resize, and offers no setter.
  Dimensions.get('window').fontScale = textScale;
}

/** Simulates the phone's text size setting. Call it before rendering, so that it listens first. */
export function simulateTextScale(): void {
  applyTextScale();
  Dimensions.addEventListener('change', applyTextScale);
  simulator.subscribe((state, previousState) => {
    if (state.textScale !== previousState.textScale) {
      visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}
