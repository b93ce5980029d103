import {headingOf, type Coordinates} from '@heemfolio/contract';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CalibrationPrompt} from '../../components/orientation/CalibrationPrompt';
import {DirectionPad} from '../../components/orientation/DirectionPad';
import {ElementTabs} from '../../components/orientation/ElementTabs';
import {LiveRose} from '../../components/orientation/LiveRose';
import {OrientationResult} from '../../components/orientation/OrientationResult';
import {StanceGuide} from '../../components/orientation/StanceGuide';
import {StillRose} from '../../components/orientation/StillRose';
import {SunLegend} from '../../components/orientation/SunLegend';
import {Button} from '../../components/ui/Button';
import {NavyPanel} from '../../components/ui/NavyPanel';
import {Text} from '../../components/ui/Text';
import {TextButton} from '../../components/ui/TextButton';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCompass, type CompassReading} from '../../hooks/useCompass';
import {useDraftSection} from '../../hooks/useDraftSection';
import {useOrientationAnswers} from '../../hooks/useOrientationAnswers';

/** For a draft whose address was cleared. Solar angles differ by under 1° across the country. */
const DEFAULT_POSITION: Coordinates = {lat: 49.78, lon: 6.09};
/** The height of all but the rose: header, title, tabs, legend, controls and footer. */
const RESERVED_HEIGHT = 525;
/** A smaller rose is illegible, so it keeps its size and the controls go above it. */
const MIN_ROSE_SIZE = 220;

export function OrientationStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const [property] = useDraftSection(draftId, 'property');
  const position = property.position ?? DEFAULT_POSITION;
  const compass = useCompass(position);
  const orientation = useOrientationAnswers(draftId, property.type);
  const {element, elements, sides, needsAnswer, selectElement, saveAnswer} = orientation;
  useAnnouncement(needsAnswer ? t(`orientation.question.${element}`) : t('orientation.recorded'));

  const [prefersManual, setPrefersManual] = useState(false);
  const isManual = compass.isMissing || prefersManual;
  const isLive = needsAnswer && !isManual;
  const needsCalibration = isLive && compass.needsCalibration;

  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const maxRoseSize = height - top - bottom - RESERVED_HEIGHT * fontScale;
  const isCompact = maxRoseSize < MIN_ROSE_SIZE;
  const areControlsFirst = isCompact || !isLive;

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [element, needsAnswer, isManual]);

  function saveReading(reading: CompassReading | null) {
    if (reading) {
      const capturedAt = new Date().toISOString();
      saveAnswer({present: true, ...reading, manual: isManual, capturedAt});
    }
  }

  const directionInput = isManual ? (
    <>
      {compass.isMissing && <Text>{t('orientation.noSensor')}</Text>}
      <DirectionPad
        element={element}
        onChoose={cardinal => saveReading({headingDeg: headingOf(cardinal), accuracy: 'low'})}
      />
    </>
  ) : (
    <>
      <StanceGuide place={property.type === 'land' ? 'land' : element} />
      <Button
        variant="accent"
        icon="compass-outline"
        label={t('orientation.capture')}
        busy={!compass.isReady}
        onPress={() => saveReading(compass.feed.getState())}
      />
      {needsCalibration && isCompact && (
        <NavyPanel className="p-3">
          <CalibrationPrompt />
        </NavyPanel>
      )}
    </>
  );

  const controls = needsAnswer ? (
    <>
      {directionInput}
      <View className="-mt-2 flex-row flex-wrap justify-around gap-x-4">
        {property.type !== 'land' && (
          <TextButton
            label={t('orientation.notPresent')}
            onPress={() => saveAnswer({present: false})}
          />
        )}
        {!compass.isMissing && (
          <TextButton
            label={t(isManual ? 'orientation.useCompass' : 'orientation.choose')}
            onPress={() => setPrefersManual(!isManual)}
          />
        )}
      </View>
    </>
  ) : (
    <OrientationResult
      element={element}
      nextElement={orientation.nextElement}
      sides={sides}
      position={position}
      onSelect={selectElement}
      onEdit={orientation.editAnswer}
    />
  );

  return (
    <WizardFrame frame={frame} title={t('orientation.title')} scrollRef={scrollRef}>
      {elements.length > 1 && (
        <ElementTabs
          elements={elements}
          answers={orientation.answers}
          current={element}
          onSelect={selectElement}
        />
      )}
      {areControlsFirst && controls}
      <NavyPanel className="gap-1 p-3">
        {isLive ? (
          <View className="w-full self-center" style={!isCompact && {maxWidth: maxRoseSize}}>
            <LiveRose position={position} feed={compass.feed} />
          </View>
        ) : (
          <StillRose position={position} sides={sides} />
        )}
        {needsCalibration && !isCompact ? <CalibrationPrompt /> : <SunLegend position={position} />}
      </NavyPanel>
      {!areControlsFirst && controls}
    </WizardFrame>
  );
}
