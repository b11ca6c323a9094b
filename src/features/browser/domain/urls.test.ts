import { formatHostName, getUrlTarget } from './urls';

test.each([
  ['HTTPS://example.org', 'ios', 'inAppBrowser'],
  ['https://example.org/news.pdf', 'ios', 'inAppBrowser'],
  ['https://example.org/news.PDF?week=2', 'android', 'externalApp'],
  ['https://example.org/view?file=news.pdf', 'android', 'inAppBrowser'],
  ['http://example.org', 'ios', 'externalApp'],
  ['mailto:office@example.org', 'ios', 'externalApp'],
  ['tel:01632960142', 'android', 'externalApp'],
  ['javascript:alert(1)', 'ios', null],
  ['intent://example', 'android', null],
  ['belfry://sign-in', 'ios', null],
] as const)('routes %s on %s to %s', (url, platform, expectedTarget) => {
  expect(getUrlTarget(url, platform)).toBe(expectedTarget);
});

test.each([
  ['https://www.example.org/hall', 'example.org'],
  ['https://bank.example@giving.example.org', 'giving.example.org'],
  ['https://', 'https://'],
])('shows the host name of %s as %s', (url, expectedName) => {
  expect(formatHostName(url)).toBe(expectedName);
});
