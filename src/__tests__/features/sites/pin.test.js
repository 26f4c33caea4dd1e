import { formatPin, parsePin } from '../../../features/sites/pin';

it.each([
  ['52.520, 13.405', 52.52, 13.405],
  ['52,520 13,405', 52.52, 13.405],
  ['(52,520, 13,405)', 52.52, 13.405],
  ['-33.8688,151.2093', -33.8688, 151.2093],
  ['40.7128° N, 74.0060° W', 40.7128, -74.006],
])('reads the pin "%s"', (text, lat, lng) => {
  expect(parsePin(text)).toEqual({ lat, lng });
});

it.each(['', '52,52', '91.0, 13.4', '52.5, 181.0', 'Mill Lane'])(
  'rejects the pin "%s"',
  text => {
    expect(parsePin(text)).toBeNull();
  },
);

it('reads back a formatted pin on the equator', () => {
  expect(parsePin(formatPin({ lat: 0, lng: 9 }))).toEqual({ lat: 0, lng: 9 });
});
