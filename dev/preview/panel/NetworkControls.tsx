import {CALLS, type CallName} from '@heemfolio/contract';
import {useState} from 'react';
import type {CallFault} from '../../faults';
import {Choice, Entry, Section, Toggle} from './controls';
import {useCondition} from './useCondition';

type Target = CallName | 'every';

const TARGETS: Record<string, Target> = {
  'Every call': 'every',
  ...Object.fromEntries(
    Object.entries(CALLS).map(([name, {method, path}]) => [
      `${method.toUpperCase()} ${path}`,
      name,
    ]),
  ),
};
const DELAYS = {None: undefined, '1 second': 1_000, '5 seconds': 5_000, '1 minute': 60_000};
const FAILURES: Record<string, CallFault['failure']> = {
  None: undefined,
  'Request lost': 'lost_request',
  'Reply lost': 'lost_reply',
  '401 Unauthorized': 'unauthenticated',
  '413 Too large': 'media_too_large',
  '429 Too many': 'rate_limited',
  '500 Server error': 'internal',
  '503 Unavailable': 'unavailable',
};

export function NetworkControls() {
  const [target, setTarget] = useState<Target>('every');
  const {value: faults, onChange: setFaults} = useCondition('faults');
  const {[target]: fault, ...others} = faults;
  const affected = Object.entries(TARGETS).flatMap(([label, name]) => (faults[name] ? label : []));

  function change(changes: CallFault) {
    const next = {...fault, ...changes};
    setFaults(next.delayMs || next.failure ? {...others, [target]: next} : others);
  }

  return (
    <Section title="Network">
      <Toggle label="Airplane mode" {...useCondition('airplaneMode')} />
      <Choice<Target> label="Call" options={TARGETS} value={target} onChange={setTarget} />
      <Choice
        label="Delay"
        options={DELAYS}
        value={fault?.delayMs}
        onChange={delayMs => change({delayMs})}
      />
      <Choice
        label="Failure"
        options={FAILURES}
        value={fault?.failure}
        onChange={failure => change({failure})}
      />
      {affected.length > 0 && (
        <Entry title="Delayed or failing" detail={affected.join(', ')}>
          <button onClick={() => setFaults({})}>Clear all</button>
        </Entry>
      )}
    </Section>
  );
}
