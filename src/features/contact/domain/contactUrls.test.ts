import { buildChurch } from '@test/factories/churches';

import { buildDialUrl, buildEmailUrl, buildMapsUrl } from './contactUrls';

test.each([
  ['(202) 555-0142 ext. 12', 'tel:2025550142,12'],
  ['202.555.0142 x12', 'tel:2025550142,12'],
  ['202-555-0142, extension 12', 'tel:2025550142,12'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['(+353) 91 555 0142', 'tel:+353915550142'],
  ['030/23125123', 'tel:03023125123'],
  ['01632 960142 / 07700 900123', 'tel:01632960142'],
  ['01632 960142 or 07700 900123', 'tel:01632960142'],
  ['Office (9-5): 01632 960142 (9-12)', 'tel:01632960142'],
  ['Ask at the office', null],
])('dials %j as %j', (phone, expectedUrl) => {
  expect(buildDialUrl(phone)).toBe(expectedUrl);
});

test('escapes the characters of an email address that would start a mailto query', () => {
  expect(buildEmailUrl('a?b&c@example.org')).toBe('mailto:a%3Fb%26c@example.org');
});

const pinnedChurch = buildChurch({ name: 'SS Peter & Paul', latitude: 54.1, longitude: 0 });
const unpinnedChurch = buildChurch({ address: '1 High St' });

test.each([
  ['ios', pinnedChurch, 'https://maps.apple.com/?ll=54.1,0&q=SS%20Peter%20%26%20Paul'],
  ['android', pinnedChurch, 'geo:54.1,0?q=54.1,0'],
  ['ios', unpinnedChurch, 'https://maps.apple.com/?q=1%20High%20St%2C%20Ripon'],
  ['android', unpinnedChurch, 'geo:0,0?q=1%20High%20St%2C%20Ripon'],
] as const)('opens the %s maps app at the pin, or else the address', (platform, church, url) => {
  expect(buildMapsUrl(church, platform)).toBe(url);
});

test('searches the maps app by name for a church with no street address', () => {
  expect(buildMapsUrl(buildChurch({ name: 'Minster' }), 'android')).toBe(
    'geo:0,0?q=Minster%2C%20Ripon',
  );
});
