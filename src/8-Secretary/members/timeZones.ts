import moment from 'moment-timezone';
import type { Option } from '../../components/options';

/** "New York" for America/New_York. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Lists `selectedZone`, then the zones of all countries, which leaves out legacy aliases. */
export function listTimeZoneOptions(selectedZone: string): Option<string>[] {
  const countryZones = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([selectedZone, ...countryZones.sort()])].map(timeZone => ({
    value: timeZone,
    label: getTimeZoneCity(timeZone),
    description: timeZone.replace(/_/g, ' '),
  }));
}
