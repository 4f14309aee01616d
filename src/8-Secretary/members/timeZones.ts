import moment from 'moment-timezone';
import type { Option } from '../../components/options';
import { getFormatters } from '../../i18n/formatters';

/** Lists `selectedZone`, then the zones of all countries, which leaves out legacy aliases. */
export function listTimeZoneOptions(selectedZone: string): Option<string>[] {
  const { formatTimeZone } = getFormatters();
  const countryZones = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([selectedZone, ...countryZones.sort()])].map(timeZone => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
    description: timeZone.replace(/_/g, ' ').replace(/\//g, ' / '),
  }));
}
