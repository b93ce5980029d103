import {cardinalOf} from '@heemfolio/contract';
import {CAPITAL} from '../conditions';
import {wakeApp} from '../device/system';
import {Choice, Section, Slider, Toggle} from './controls';
import {useCondition} from './useCondition';

const CALIBRATIONS = {High: 'high', Medium: 'medium', Low: 'low', 'No sensor': 'missing'} as const;
const ANSWERS = {Granted: 'granted', Refused: 'denied', 'Refused for good': 'blocked'} as const;
const POSITIONS = {
  'Luxembourg City': CAPITAL,
  Dalheim: {lat: 49.5452, lon: 6.2601},
  'Trier, Germany': {lat: 49.7557, lon: 6.6394},
  'No signal': null,
};

export function PhoneControls() {
  const heading = useCondition('heading');
  const pages = useCondition('pagesPerScan');
  const textScale = useCondition('textScale');
  return (
    <>
      <Section title="Sensors">
        <Slider
          label={`Heading: ${heading.value}° ${cardinalOf(heading.value)}`}
          min={0}
          max={359}
          {...heading}
        />
        <Choice label="Calibration" options={CALIBRATIONS} {...useCondition('compass')} />
        <Choice label="Position" options={POSITIONS} {...useCondition('position')} />
        <Slider label={`Pages per scan: ${pages.value}`} min={0} max={8} {...pages} />
        <Toggle label="Has a camera" {...useCondition('hasCamera')} />
      </Section>
      <Section title="Permissions">
        <Choice label="Camera" options={ANSWERS} {...useCondition('camera')} />
        <Choice label="Location" options={ANSWERS} {...useCondition('location')} />
        <Choice label="Calendar" options={ANSWERS} {...useCondition('calendar')} />
        <Choice label="Notifications" options={ANSWERS} {...useCondition('notifications')} />
      </Section>
      <Section title="System">
        <Slider
          label={`Text size: ${textScale.value * 100}%`}
          min={1}
          max={2}
          step={0.25}
          {...textScale}
        />
        <Toggle label="Full disk" {...useCondition('diskFull')} />
        <button onClick={wakeApp}>Wake in the background</button>
      </Section>
    </>
  );
}
