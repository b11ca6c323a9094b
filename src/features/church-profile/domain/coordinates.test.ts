import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  ' 54.135, -1.52 ',
  '(54.135,-1.52)',
  '54.135 −1.52',
  '54,135, -1,52',
  '54.13500° N, 1.52000° W',
  '54°08\'06.0"N 1°31\'12.0"W',
  'geo:54.135,-1.52?z=17',
  'https://www.google.com/maps/@54.135,-1.52,17z',
  'https://www.google.com/maps/place/St+Anne/@54.2,-1.6,17z/data=!3m1!4b1!8m2!3d54.135!4d-1.52',
  'https://www.google.com/maps/search/?api=1&query=54.135%2C-1.52',
  'https://www.google.com/maps/search/54.135,+-1.52?entry=tts',
  'https://maps.apple.com/?address=1,2%20High%20Street&q=1,2+High+Street&ll=54.135,-1.52',
  'https://maps.apple.com/place?coordinate=54.135,-1.52&name=St%20Anne',
  'https://www.openstreetmap.org/?mlat=54.135&mlon=-1.52#map=12/54.2/-1.6',
  'https://www.openstreetmap.org/#map=17/54.135/-1.52',
  'https://www.bing.com/maps?cp=54.135%7E-1.52&lvl=16',
])('reads the position in %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    latitude: expect.closeTo(54.135, 6),
    longitude: expect.closeTo(-1.52, 6),
  });
});

test.each([
  '',
  '54.135',
  '90.1, 0',
  '0, 180.1',
  '12 High Street',
  'geo:0,0?q=High+Street',
  'https://maps.app.goo.gl/a1B2c3',
])('finds no position in "%s"', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('rounds a dragged position to six decimal places', () => {
  expect(formatCoordinates({ latitude: 51.47791234, longitude: -0.0000001 })).toBe('51.477912, 0');
});
