import type {OrientationElement} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DraftSections} from '../../types/draft.types';
import {Chip} from '../ui/Chip';

const ANSWER_STYLES = {
  recorded: {icon: 'check', tone: 'success'},
  notPresent: {icon: 'minus', tone: 'neutral'},
} as const;

interface ElementTabsProps {
  elements: readonly OrientationElement[];
  answers: DraftSections['orientations'];
  current: OrientationElement;
  onSelect(element: OrientationElement): void;
}

export function ElementTabs({elements, answers, current, onSelect}: ElementTabsProps) {
  const {t} = useTranslation();

  function renderTab(element: OrientationElement) {
    const name = t(`terms.element.${element}`);
    const state = answers[element] && (answers[element].present ? 'recorded' : 'notPresent');
    return (
      <Chip
        key={element}
        role="radio"
        label={name}
        spokenLabel={state && `${name}, ${t(`orientation.${state}`)}`}
        selected={element === current}
        dense
        onPress={() => onSelect(element)}
        {...(state && ANSWER_STYLES[state])}
      />
    );
  }

  // The tabs wrap in pairs, so that the fourth is not left alone on the second row.
  const pairs = [elements.slice(0, 2), elements.slice(2)];
  return (
    <View
      role="radiogroup"
      aria-label={t('orientation.side')}
      className="flex-row flex-wrap gap-1.5">
      {pairs.map(pair => (
        <View key={pair[0]} className="max-w-full grow flex-row flex-wrap gap-1.5">
          {pair.map(renderTab)}
        </View>
      ))}
    </View>
  );
}
