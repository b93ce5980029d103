import type {OrientationElement} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DraftSections} from '../../types/draft.types';
import {Chip} from '../ui/Chip';

const ANSWERED = {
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
  return (
    <View
      role="radiogroup"
      aria-label={t('orientation.side')}
      className="flex-row flex-wrap gap-1.5">
      {elements.map(element => {
        const name = t(`terms.element.${element}`);
        const state = answers[element] && (answers[element].present ? 'recorded' : 'notPresent');
        return (
          <Chip
            key={element}
            role="radio"
            label={name}
            spokenLabel={state && `${name}, ${t(`orientation.${state}`)}`}
            selected={element === current}
            className="grow !px-1.5"
            onPress={() => onSelect(element)}
            {...(state && ANSWERED[state])}
          />
        );
      })}
    </View>
  );
}
