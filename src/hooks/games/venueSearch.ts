import type {Schemas} from '../../services/api/types';
import {toLookupKey} from '../../utils/text';
import type {GameValues} from '../../validation/game';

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

/** True when `game` is the game that the server stores for `values`. */
export function isSelectedGame(
  game: Schemas['Game'],
  values: GameValues,
  venues: Venue[],
): boolean {
  if (game.date !== values.date || game.fixture_id !== values.fixture_id) {
    return false;
  }
  const venueName = findVenue(venues, values.venue)?.name ?? values.venue;
  return game.fixture_id !== null || game.venue === venueName;
}
