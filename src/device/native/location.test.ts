import {answerAndroid, isIos, native} from '../../../test/native/support/nativeModules';
import {location} from './location';

const {getCurrentPosition} = native.RNCGeolocation;
const CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const FOUND = {outcome: 'found', position: {lat: 49.6, lon: 6.1}};

function failWith(codes: {precise?: number; rough?: number}) {
  getCurrentPosition.mockImplementation((options, succeed, fail) => {
    const code = options.enableHighAccuracy ? codes.precise : codes.rough;
    return code ? fail({...CODES, code}) : succeed({coords: {latitude: 49.6, longitude: 6.1}});
  });
}

beforeEach(() => answerAndroid('granted'));

it('asks for a recent position, within a time limit', async () => {
  failWith({});
  expect(await location.current()).toEqual(FOUND);
  expect(getCurrentPosition.mock.calls.map(([options]) => options)).toEqual([
    {enableHighAccuracy: true, timeout: isIos ? 30_000 : 10_000, maximumAge: 60_000},
  ]);
});

it('settles for a rough position when only that is allowed or found', async () => {
  answerAndroid('denied', 'granted');
  failWith({precise: CODES.POSITION_UNAVAILABLE});
  expect(await location.current()).toEqual(FOUND);
});

it('gives up when there is no position', async () => {
  failWith({precise: CODES.TIMEOUT, rough: CODES.TIMEOUT});
  expect(await location.current()).toEqual({outcome: 'unavailable'});
});

it.each([
  ['denied', isIos ? 'blocked' : 'denied'],
  ['never_ask_again', 'blocked'],
] as const)('reports the answer %s as %s', async (answer, outcome) => {
  answerAndroid(answer);
  failWith({precise: CODES.PERMISSION_DENIED});
  expect(await location.current()).toEqual({outcome});
});
