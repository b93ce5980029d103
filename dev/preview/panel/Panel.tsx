import type {ReadMail} from '../../mail';
import {Mailbox} from './Mailbox';
import {NetworkControls} from './NetworkControls';
import {PhoneControls} from './PhoneControls';
import {SampleAccounts, type SampleAccountsProps} from './SampleAccounts';
import {Traces} from './Traces';

export function Panel({readMail, ...samples}: SampleAccountsProps & {readMail: ReadMail}) {
  return (
    <aside className="panel">
      <h1>Heemfolio preview</h1>
      <small>
        The real app, on a simulated phone. Any e-mail address works: its mail arrives here.
      </small>
      <div className="panel-columns">
        <div>
          <SampleAccounts {...samples} />
          <Mailbox readMail={readMail} />
          <Traces />
        </div>
        <div>
          <NetworkControls />
          <PhoneControls />
        </div>
      </div>
    </aside>
  );
}
