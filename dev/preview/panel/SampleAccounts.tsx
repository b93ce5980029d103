import {useState, useTransition} from 'react';
import {useErrorText} from '../../../src/hooks/useErrorText';
import {SAMPLE_ACCOUNTS} from '../../samples/accounts';
import {Entry, Section} from './controls';

export interface SampleAccountsProps {
  onSignIn(email: string): Promise<void>;
  /** Only the in-memory backend can play the expert. */
  onAdvance?(): Promise<void>;
}

export function SampleAccounts({onSignIn, onAdvance}: SampleAccountsProps) {
  const errorText = useErrorText();
  const [isBusy, startTransition] = useTransition();
  const [failure, setFailure] = useState<Error>();

  function attempt(action: () => Promise<void>) {
    setFailure(undefined);
    startTransition(() => action().catch(setFailure));
  }

  return (
    <Section title="Sample accounts">
      {Object.values(SAMPLE_ACCOUNTS).map(({name, email}) => (
        <Entry key={email} title={name} detail={email}>
          <button
            aria-label={`Sign in as ${name}`}
            disabled={isBusy}
            onClick={() => attempt(() => onSignIn(email))}>
            Sign in
          </button>
        </Entry>
      ))}
      {onAdvance && (
        <button disabled={isBusy} onClick={() => attempt(onAdvance)}>
          Move the newest open file to its next status
        </button>
      )}
      {failure && <p role="alert">{errorText(failure)}</p>}
    </Section>
  );
}
