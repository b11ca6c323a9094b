import type { ChurchProfile, Platform } from '@/api/generated/types.gen';
import { formatAddress } from '@/features/churches/domain/address';
import { joinParts } from '@/utils/text';

// Digits, bracketed codes and separators: at least 6 characters, so that "9-5" is not a number.
const PHONE_NUMBER = /\+?(?:\(\+?\d{1,5}\)|\d)(?:\(\d{1,5}\)|[\d\s.\u2010-\u2015-]){5,}/;
const EXTENSION = /^[\s,;(]*(?:ext[a-z]*|x|#)[\s.:]*(\d+)/i;
// In "030/1234567" the slash follows an area code. A later slash separates two numbers.
const AREA_CODE_SLASH = /^([+\d ()]{2,8})\//;
// In "+44 (0)20…" the zero is dialled only without the country code.
const TRUNK_PREFIX = /^(\+\d+\s*)\(0\)/;

/** Dials the first number in `phone`, then its extension after a pause. Null if it has none. */
export function buildDialUrl(phone: string): string | null {
  const text = phone.replace(AREA_CODE_SLASH, '$1 ');
  const match = PHONE_NUMBER.exec(text);
  if (!match) return null;

  const number = match[0].replace(TRUNK_PREFIX, '$1').replace(/[^\d+]/g, '');
  const extension = EXTENSION.exec(text.slice(match.index + match[0].length))?.[1];
  return `tel:${joinParts([number, extension], ',')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Opens the phone's maps app at the church's pin, or else searches it for the address. */
export function buildMapsUrl(church: ChurchProfile, platform: Platform): string {
  const { name, address, latitude, longitude } = church;
  if (latitude !== null && longitude !== null) {
    const position = `${latitude},${longitude}`;
    return platform === 'ios'
      ? `https://maps.apple.com/?ll=${position}&q=${encodeURIComponent(name)}`
      : `geo:${position}?q=${position}`;
  }
  const query = encodeURIComponent(joinParts([!address && name, formatAddress(church)]));
  return platform === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`;
}
