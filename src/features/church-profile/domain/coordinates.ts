import type { Coordinates } from '@/services/browsing';

// About 10 centimetres.
const DECIMAL_PLACES = 6;
const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}(?:,|%2C|~|%7E)(?:\+|%20)?${NUMBER}(?![\w.%+])`;
const ANGLE = String.raw`([\d.]+)\s*°?\s*(?:([\d.]+)\s*['′’]\s*)?(?:([\d.]+)\s*["″”]\s*)?`;

/** Each captures latitude, then longitude. A link's marker comes before its map's centre. */
const DECIMAL_PATTERNS = [
  String.raw`^\(?${NUMBER}°?[,;\s]+${NUMBER}°?\)?$`,
  String.raw`^\(?(-?\d+,\d+)[,;]?\s+(-?\d+,\d+)\)?$`,
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=${PAIR}`,
  `(?:/place/|/search/|^geo:)${PAIR}`,
  `(?:/@|[?&](?:ll|center|cp)=)${PAIR}`,
  String.raw`#map=\d+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Matches `54.135° N, 1.52° W` and `54°08'06"N 1°31'12"W`. */
const COMPASS_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[,\s]*${ANGLE}([EW])$`, 'i');

function convertAngle([degrees, minutes = '0', seconds = '0', direction = '']: string[]): number {
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(direction) ? -angle : angle;
}

function findAngles(text: string): number[] {
  const compassMatch = COMPASS_PATTERN.exec(text);
  if (compassMatch) return [compassMatch.slice(1, 5), compassMatch.slice(5)].map(convertAngle);

  const match = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match?.slice(1).map((number) => Number(number.replace(',', '.'))) ?? [];
}

/** Reads coordinates, or a Google, Apple, Bing or OpenStreetMap link that contains them. */
export function parseCoordinates(text: string): Coordinates | null {
  const [latitude = NaN, longitude = NaN] = findAngles(text.trim().replace(/[−–]/g, '-'));
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  // A geo: link to an address has 0,0 in place of coordinates.
  return isInRange && (latitude || longitude) ? { latitude, longitude } : null;
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return [latitude, longitude].map((angle) => Number(angle.toFixed(DECIMAL_PLACES))).join(', ');
}
