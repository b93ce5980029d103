import {luxembourgDay, luxembourgTime} from '@heemfolio/contract';
import {useStore} from 'zustand';
import {tapNotification} from '../device/system';
import {simulator} from '../simulator';
import {Entry, Section} from './controls';

/** What the app has handed to the rest of the phone. */
export function Traces() {
  const {shownNotifications, calendarEvents, openedLinks} = useStore(simulator);
  return (
    <>
      <Section title="Notifications shown">
        {shownNotifications.length === 0 && <small>None is waiting.</small>}
        {shownNotifications.map(notification => (
          <Entry key={notification.id} title={notification.title} detail={notification.body}>
            <button onClick={() => tapNotification(notification)}>Open</button>
          </Entry>
        ))}
      </Section>
      <Section title="Calendar events">
        {calendarEvents.length === 0 && <small>None was added.</small>}
        {calendarEvents.map(({id, title, location, startsAt, endsAt}) => (
          <Entry
            key={id}
            title={title}
            detail={`${luxembourgDay(startsAt)}, ${luxembourgTime(startsAt)}–${luxembourgTime(endsAt)} · ${location}`}
          />
        ))}
      </Section>
      <Section title="Links opened">
        {openedLinks.length === 0 && <small>None was opened.</small>}
        {openedLinks.slice(-5).map((url, index) => (
          <small key={index}>{url}</small>
        ))}
      </Section>
    </>
  );
}
