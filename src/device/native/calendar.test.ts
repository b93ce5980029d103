import {answerAndroid, isIos, native} from '../../../test/native/support/nativeModules';
import {calendar} from './calendar';

const events = native.RNCalendarEvents;
const findEvent = isIos ? events.findEventById : events.findById;
const visit = {
  title: 'Visit',
  location: '1, Rue Exemple',
  notes: 'VAL-2027-00001',
  startsAt: new Date('2027-03-29T08:00:00Z'),
  endsAt: new Date('2027-03-29T09:30:00Z'),
};

beforeEach(() => {
  answerAndroid('granted');
  events.findCalendars.mockResolvedValue([
    {id: '1', allowsModifications: false, isPrimary: true},
    {id: '2', allowsModifications: true},
    {id: '3', allowsModifications: true, isPrimary: true},
  ]);
});

it.each([undefined, 'deleted'])('creates the event in the main calendar (known: %s)', async id => {
  expect(await calendar.save(visit, id)).toEqual({outcome: 'saved', eventId: '41'});
  expect(events.saveEvent.mock.calls[0].slice(0, 2)).toStrictEqual([
    'Visit',
    {
      calendarId: '3',
      location: visit.location,
      notes: visit.notes,
      description: visit.notes,
      startDate: '2027-03-29T08:00:00.000Z',
      endDate: '2027-03-29T09:30:00.000Z',
    },
  ]);
});

it('updates an event that still exists', async () => {
  findEvent.mockResolvedValueOnce({id: '41'});
  await calendar.save(visit, '41');
  expect(events.saveEvent.mock.calls[0][1].id).toBe('41');
});

it('says when no calendar can be written to', async () => {
  events.findCalendars.mockResolvedValue([{id: '1', allowsModifications: false}]);
  expect(await calendar.save(visit)).toEqual({outcome: 'no_calendar'});
});

it.each([
  ['denied', isIos ? 'blocked' : 'denied'],
  ['never_ask_again', 'blocked'],
] as const)('reports the answer %s as %s', async (answer, outcome) => {
  answerAndroid(answer);
  events.requestPermissions.mockResolvedValueOnce('denied');
  expect(await calendar.save(visit)).toEqual({outcome});
  expect(events.saveEvent).not.toHaveBeenCalled();
});

it('removes an event only while it and the permission are there', async () => {
  await calendar.remove('gone');
  findEvent.mockResolvedValueOnce({id: '41'});
  events.checkPermissions.mockResolvedValueOnce('denied');
  await calendar.remove('refused');
  await calendar.remove('41');

  expect(events.removeEvent.mock.calls.map(([id]) => id)).toEqual(['41']);
});

describe('hasEvent', () => {
  it.each([
    [{id: '41'}, true],
    [null, false],
  ])('maps the lookup result %j to %s', async (event, expected) => {
    findEvent.mockResolvedValueOnce(event);
    expect(await calendar.hasEvent('41')).toBe(expected);
  });

  it('returns false without a dialog when the permission was revoked', async () => {
    events.checkPermissions.mockResolvedValueOnce(isIos ? 'denied' : 'undetermined');

    expect(await calendar.hasEvent('41')).toBe(false);
    expect(findEvent).not.toHaveBeenCalled();
    expect(events.requestPermissions).not.toHaveBeenCalled();
    expect(native.PermissionsAndroid.requestMultiplePermissions).not.toHaveBeenCalled();
  });
});
