import {headingOf, type Coordinates, type OrientationElement} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CalibrationPrompt} from '../../components/orientation/CalibrationPrompt';
import {DirectionPad} from '../../components/orientation/DirectionPad';
import {ElementTabs} from '../../components/orientation/ElementTabs';
import {LiveRose} from '../../components/orientation/LiveRose';
import {SideList} from '../../components/orientation/SideList';
import {StanceGuide} from '../../components/orientation/StanceGuide';
import {StillRose} from '../../components/orientation/StillRose';
import {SunLegend} from '../../components/orientation/SunLegend';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {NavyPanel} from '../../components/ui/NavyPanel';
import {Text} from '../../components/ui/Text';
import {TextButton} from '../../components/ui/TextButton';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCompass, type CompassReading} from '../../hooks/useCompass';
import {useDraftSection} from '../../hooks/useDraftSection';
import type {DraftOrientation} from '../../types/draft.types';
import {answeredSides, elementsOf} from '../../utils/orientationSides';

/** For a draft whose address was taken out again. The sky differs by under 1° across the country. */
const MIDDLE_OF_LUXEMBOURG: Coordinates = {lat: 49.78, lon: 6.09};

export function OrientationStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const [property] = useDraftSection(draftId, 'property');
  const [answers, setAnswers] = useDraftSection(draftId, 'orientations');
  const position = property.position ?? MIDDLE_OF_LUXEMBOURG;
  const compass = useCompass(position);

  const elements = elementsOf(property.type);
  const unanswered = elements.filter(element => !answers[element]);
  const [current, setCurrent] = useState(unanswered[0] ?? elements[0]);
  const [isRedoing, setRedoing] = useState(false);
  const [prefersManual, setPrefersManual] = useState(false);

  const isManual = compass.isMissing || prefersManual;
  const isAsking = isRedoing || !answers[current];
  const next = unanswered.find(element => element !== current);
  const sides = answeredSides(property.type, answers);
  useAnnouncement(isAsking ? t(`orientation.question.${current}`) : t('orientation.recorded'));

  function open(element: OrientationElement) {
    setCurrent(element);
    setRedoing(false);
  }

  function answer(value: DraftOrientation) {
    setAnswers(previous => ({...previous, [current]: value}));
    open(value.present ? current : (next ?? current));
  }

  function record(reading: CompassReading | null) {
    if (reading) {
      answer({present: true, ...reading, manual: isManual, capturedAt: new Date().toISOString()});
    }
  }

  const question = (
    <>
      {isManual ? (
        <DirectionPad
          element={current}
          onChoose={cardinal => record({headingDeg: headingOf(cardinal), accuracy: 'low'})}
        />
      ) : (
        <>
          <StanceGuide place={property.type === 'land' ? 'land' : current} />
          <Button
            variant="accent"
            icon="compass-outline"
            label={t('orientation.capture')}
            busy={!compass.isReady}
            onPress={() => record(compass.feed.getState())}
          />
        </>
      )}
      <View className="-mt-2 flex-row flex-wrap justify-around gap-x-4">
        <TextButton label={t('orientation.notPresent')} onPress={() => answer({present: false})} />
        {!compass.isMissing && (
          <TextButton
            label={t(isManual ? 'orientation.useCompass' : 'orientation.choose')}
            onPress={() => setPrefersManual(!isManual)}
          />
        )}
      </View>
    </>
  );

  const result = (
    <>
      <Card rows>
        <SideList
          sides={next ? sides.filter(side => side.element === current) : sides}
          position={position}
        />
      </Card>
      {next && (
        <Button variant="accent" label={t(`orientation.goOn.${next}`)} onPress={() => open(next)} />
      )}
      <TextButton
        label={t('orientation.change', {side: t(`terms.element.${current}`)})}
        className="-my-2 self-center"
        onPress={() => setRedoing(true)}
      />
      <Text variant="caption" className="text-center">
        {t('orientation.sunCaveat')}
      </Text>
    </>
  );

  const isLive = isAsking && !isManual;
  const isPadFirst = isAsking && isManual;
  return (
    <WizardFrame frame={frame} title={t('orientation.title')}>
      {elements.length > 1 && (
        <ElementTabs elements={elements} answers={answers} current={current} onSelect={open} />
      )}
      {isAsking && compass.isMissing && <Text>{t('orientation.noSensor')}</Text>}
      {isPadFirst && question}
      <NavyPanel className="gap-1 p-3">
        {isLive ? (
          <LiveRose position={position} feed={compass.feed} />
        ) : (
          <StillRose position={position} sides={sides} />
        )}
        {isLive && compass.needsCalibration ? (
          <CalibrationPrompt />
        ) : (
          <SunLegend position={position} />
        )}
      </NavyPanel>
      {isLive && question}
      {!isAsking && result}
    </WizardFrame>
  );
}
