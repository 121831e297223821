import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {FormTextField} from '../../../components/FormTextField';
import {useLanguage} from '../../../components/useLanguage';
import {useClubRecords, useVenues} from '../../../hooks/games/useReferenceData';
import {useMe} from '../../../hooks/session/useMe';
import type {Schemas} from '../../../services/api/types';
import {findVenue, searchVenues} from '../../../hooks/games/venueSearch';
import {MAX_VENUE_LENGTH, type GameValues} from '../../../validation/game';

const MAX_SUGGESTION_COUNT = 12;

export function VenueField(): ReactElement {
  const {t} = useTranslation();
  const isEnglish = useLanguage() === 'en';
  const {control, setValue} = useFormContext<GameValues>();
  const text = useWatch({control, name: 'venue'});
  const venues = useVenues();
  const clubId = useMe().data?.profile?.club_id;
  const homeVenueId = useClubRecords().find(
    ({id}) => id === clubId,
  )?.home_venue_id;

  const matchedVenue = findVenue(venues, text);
  const suggestions = searchVenues(venues, text)
    .sort(
      (first, second) =>
        Number(second.id === homeVenueId) - Number(first.id === homeVenueId),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  function getVenueName(venue: Schemas['Venue']): string {
    return isEnglish ? venue.name_en : venue.name;
  }

  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="venue"
        label={t('games.picker.venue')}
        placeholder={t('games.picker.venuePlaceholder')}
        icon="location"
        characterLimit={MAX_VENUE_LENGTH}
        returnKeyType="done"
      />
      <ChipRow>
        {suggestions.map(venue => (
          <Chip
            key={venue.id}
            role="radio"
            label={getVenueName(venue)}
            isSelected={venue.id === matchedVenue?.id}
            onPress={() =>
              setValue('venue', getVenueName(venue), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
