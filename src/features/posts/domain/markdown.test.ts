import { buildPreviewText } from './markdown';

test.each([
  ['## Notices\n\n**Tea** at [four](https://example.org)', 'Notices · Tea at four'],
  ['First line\nsecond line', 'First line second line'],
  ['- bread\n- soup', 'bread · soup'],
  ['Dear friends,\n\nAll welcome.\n\nAnn', 'Dear friends, All welcome. Ann'],
  ['<script>alert(1)</script>', '<script>alert(1)</script>'],
])('previews %j as %j', (body, expected) => {
  expect(buildPreviewText(body)).toBe(expected);
});
