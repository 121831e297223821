import type {Schemas} from '../../services/api/types';
import {toLookupKey} from '../../utils/text';

type Venue = Schemas['Venue'];

function listLookupKeys(venue: Venue): string[] {
  return [venue.name, venue.name_en, ...venue.aliases].map(toLookupKey);
}

/** The venue that the server stores for `text`, if `text` is a name or an alias. */
export function findVenue(venues: Venue[], text: string): Venue | undefined {
  const key = toLookupKey(text);
  return venues.find(venue => listLookupKeys(venue).includes(key));
}

/** The venues with a name or an alias that contains `text`. */
export function searchVenues(venues: Venue[], text: string): Venue[] {
  const key = toLookupKey(text);
  return venues.filter(venue =>
    listLookupKeys(venue).some(name => name.includes(key)),
  );
}
