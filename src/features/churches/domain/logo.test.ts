import { getBannerRatio } from './logo';

test.each([
  ['/logos/4f2a-1200x300', 4],
  ['/logos/4f2a-170x100', 1.7],
  ['/logos/4f2a-169x100', null],
  ['/logos/4f2a-300x1200', null],
])('gives %s the banner ratio %s', (logoUrl, expectedRatio) => {
  expect(getBannerRatio(logoUrl)).toBe(expectedRatio);
});
