import { getAllTimezones, getCountry, type Timezone } from 'countries-and-timezones';

import { joinParts } from '@/utils/text';

/** The zones that people know by a region's name, in the order in which they are offered. */
const REGION_NAMES: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Phoenix': 'Arizona Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
  'America/Toronto': 'Eastern Time',
  'America/Winnipeg': 'Central Time',
  'America/Edmonton': 'Mountain Time',
  'America/Vancouver': 'Pacific Time',
  'America/Halifax': 'Atlantic Time',
  'America/St_Johns': 'Newfoundland Time',
};

function getCityName(zoneName: string): string {
  return zoneName.slice(zoneName.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function buildOption(zone: Timezone, aliases: Timezone[], countryCode: string) {
  const city = getCityName(zone.name);
  const region = REGION_NAMES[zone.name];
  const shownCode = zone.countries.find((code) => code === countryCode) ?? zone.countries[0];
  const countryName = shownCode && getCountry(shownCode)?.name;
  const otherNames = [
    ...zone.countries.map((code) => getCountry(code)?.name),
    ...aliases.map((alias) => getCityName(alias.name)),
  ];
  return {
    value: zone.name,
    label: region ? `${region} (${city})` : city,
    subtitle: joinParts([countryName, `UTC${zone.utcOffsetStr}`], ' · '),
    keywords: joinParts(otherNames),
  };
}

/** The zones of `countryCode` come first. `savedZoneName` is offered even if it is an alias. */
export function buildTimeZoneOptions(countryCode: string, savedZoneName: string) {
  const zones: Timezone[] = Object.values(getAllTimezones({ deprecated: true }));
  const aliases = zones.filter((zone) => zone.aliasOf);
  const regionZoneNames = Object.keys(REGION_NAMES);

  function getRank({ name, countries }: Timezone): number {
    if (!countries.some((code) => code === countryCode)) return regionZoneNames.length + 1;
    return name in REGION_NAMES ? regionZoneNames.indexOf(name) : regionZoneNames.length;
  }

  return zones
    .filter(
      (zone) => (!zone.deprecated && zone.countries.length > 0) || zone.name === savedZoneName,
    )
    .map((zone) => ({
      ...buildOption(
        zone,
        aliases.filter((alias) => alias.aliasOf === zone.name),
        countryCode,
      ),
      rank: getRank(zone),
    }))
    .sort((left, right) => left.rank - right.rank || (left.label < right.label ? -1 : 1));
}
