import {useState, type ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {ListSection} from '../../../components/ListSection';
import {Notice} from '../../../components/Notice';
import {OptionRow} from '../../../components/OptionRow';
import {RowsSkeleton} from '../../../components/RowsSkeleton';
import {useErrorText} from '../../../components/useErrorText';
import {useDayFixtures} from '../../../hooks/games/useFixtures';
import type {IsoDate} from '../../../utils/dates';
import type {GameValues} from '../../../validation/game';
import {DateField} from './DateField';
import {FixtureOption} from './FixtureRow';
import {VenueField} from './VenueField';

/** Edits the `gameSchema` fields of the enclosing `FormProvider`: a date, then a fixture or a stadium. */
export function GamePicker(): ReactElement {
  const {t} = useTranslation();
  const {control, getValues, setValue, clearErrors} =
    useFormContext<GameValues>();
  const date = useController({control, name: 'date'});
  const fixtureId = useController({control, name: 'fixture_id'});
  const venue = useController({control, name: 'venue'});
  const {fixtures, isBundled} = useDayFixtures(date.field.value);
  const [isVenueChosen, setIsVenueChosen] = useState(getValues('venue') !== '');
  const [isListOpen, setIsListOpen] = useState(
    getValues('fixture_id') === null,
  );

  // A preselected game is shown alone, which keeps the form's other fields in view.
  const preselectedFixture = isListOpen
    ? undefined
    : fixtures?.find(({id}) => id === fixtureId.field.value);
  const hasNoFixtures = fixtures?.length === 0;
  const isVenueShown =
    fixtureId.field.value === null &&
    (isVenueChosen || hasNoFixtures || venue.field.value !== '');
  const dateError = useErrorText(date.fieldState.error);
  const gameError = useErrorText(
    fixtureId.fieldState.error ??
      (isVenueShown ? undefined : venue.fieldState.error),
  );

  function selectDate(selectedDate: IsoDate): void {
    if (selectedDate !== date.field.value) {
      date.field.onChange(selectedDate);
      fixtureId.field.onChange(null);
      setIsListOpen(true);
    }
  }

  function selectFixture(selectedId: string | null): void {
    fixtureId.field.onChange(selectedId);
    setIsListOpen(true);
    setIsVenueChosen(selectedId === null);
    if (selectedId !== null) {
      setValue('venue', '');
    }
    clearErrors('venue');
  }

  return (
    <>
      <DateField
        value={date.field.value}
        onChange={selectDate}
        error={dateError}
      />
      {isBundled && (
        <Notice icon="offline" message={t('games.picker.unavailable')} />
      )}
      {hasNoFixtures && !isBundled && (
        <Notice icon="info" message={t('games.picker.noGames')} />
      )}
      {!hasNoFixtures && (
        <Field label={t('games.picker.game')} error={gameError}>
          {fixtures === undefined ? (
            <RowsSkeleton />
          ) : (
            <ListSection>
              {(preselectedFixture ? [preselectedFixture] : fixtures).map(
                fixture => (
                  <FixtureOption
                    key={fixture.id}
                    fixture={fixture}
                    isSelected={fixture.id === fixtureId.field.value}
                    onPress={() => selectFixture(fixture.id)}
                  />
                ),
              )}
              {preselectedFixture ? (
                <Button
                  variant="link"
                  size="small"
                  label={t('games.picker.changeGame')}
                  onPress={() => setIsListOpen(true)}
                />
              ) : (
                <OptionRow
                  label={t('games.picker.otherVenue')}
                  description={t('games.picker.otherVenueDescription')}
                  isSelected={isVenueShown}
                  onPress={() => selectFixture(null)}
                />
              )}
            </ListSection>
          )}
        </Field>
      )}
      {isVenueShown && <VenueField />}
    </>
  );
}
