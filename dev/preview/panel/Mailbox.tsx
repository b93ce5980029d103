import {luxembourgTime} from '@heemfolio/contract';
import {useEffect, useState} from 'react';
import {codeIn, type Mail, type ReadMail} from '../../mail';
import {Entry, Section} from './controls';

const POLL_MS = 1_000;

function Letter({mail}: {mail: Mail}) {
  const [isOpen, setOpen] = useState(false);
  const code = codeIn(mail);
  const body = mail.html ? (
    <iframe title={mail.subject} sandbox="" srcDoc={mail.html} />
  ) : (
    <p>{mail.text}</p>
  );
  return (
    <details onToggle={event => setOpen(event.currentTarget.open)}>
      <summary>
        <Entry title={mail.subject} detail={`${mail.to} · ${luxembourgTime(mail.at)}`} />
        {code && <code onClick={event => event.preventDefault()}>{code}</code>}
      </summary>
      {isOpen && body}
      {mail.text.match(/http:\/\/localhost:\S+/g)?.map(link => (
        <p key={link}>
          <a href={link} target="_blank" rel="noreferrer">
            Follow the link
          </a>
        </p>
      ))}
      {mail.attachments?.map(({name, text}) => (
        <p key={name}>
          <a download={name} href={`data:text/plain,${encodeURIComponent(text)}`}>
            {name}
          </a>
        </p>
      ))}
    </details>
  );
}

export function Mailbox({readMail}: {readMail: ReadMail}) {
  const [mails, setMails] = useState<Mail[] | null>([]);

  useEffect(() => {
    const refresh = () => readMail().then(setMails, () => setMails(null));
    const timer = setInterval(refresh, POLL_MS);
    void refresh();
    return () => clearInterval(timer);
  }, [readMail]);

  return (
    <Section title="Mailbox">
      {mails === null && <p role="alert">The server is not running.</p>}
      {mails?.length === 0 && <small>No mail yet.</small>}
      <div className="mails">
        {mails?.map(mail => (
          <Letter key={mail.id} mail={mail} />
        ))}
      </div>
    </Section>
  );
}
