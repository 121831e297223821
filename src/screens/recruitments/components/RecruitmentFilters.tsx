import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ClubBadge} from '../../../components/ClubBadge';
import {OptionSheet} from '../../../components/OptionSheet';
import type {RecruitmentFilter} from '../../../hooks/recruitments/useRecruitments';
import {useServices} from '../../../services/appServices';
import {formatDate, getJstToday} from '../../../utils/dates';
import {getLastSelectableDate} from '../../../validation/game';
import {useOrderedClubs} from '../../common/useOrderedClubs';
import {ConditionChips} from './ConditionChips';

interface FilterProps {
  filter: RecruitmentFilter;
  onChange: (filter: RecruitmentFilter) => void;
}

export const EMPTY_FILTER: RecruitmentFilter = {conditions: []};

export function isFilterEmpty(filter: RecruitmentFilter): boolean {
  return (
    filter.club_id === undefined &&
    filter.date === undefined &&
    filter.conditions.length === 0
  );
}

/** Pressing the chip opens the clubs, the user's own first, or clears the selected one. */
function ClubFilter({filter, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation();
  const clubs = useOrderedClubs();
  const [isOpen, setIsOpen] = useState(false);
  const selectedClub = clubs.find(({id}) => id === filter.club_id);
  const options = clubs.map(({id, name}) => ({
    value: id,
    label: name,
    leading: <ClubBadge clubId={id} size={26} />,
  }));

  return (
    <>
      <Chip
        label={selectedClub?.shortName ?? t('recruitments.filter.club')}
        leading={
          selectedClub && <ClubBadge clubId={selectedClub.id} size={18} />
        }
        trailingIcon={selectedClub ? 'close' : 'down'}
        isSelected={selectedClub !== undefined}
        onPress={() =>
          selectedClub
            ? onChange({...filter, club_id: undefined})
            : setIsOpen(true)
        }
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('recruitments.filter.clubTitle')}
        options={options}
        value={filter.club_id}
        onChange={clubId => onChange({...filter, club_id: clubId})}
      />
    </>
  );
}

/** Pressing the chip opens the date picker, or clears the selected date. */
function DateFilter({filter, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={
          filter.date ? formatDate(filter.date, t) : t('games.picker.date')
        }
        trailingIcon={filter.date ? 'close' : 'down'}
        isSelected={filter.date !== undefined}
        onPress={() =>
          filter.date ? onChange({...filter, date: undefined}) : setIsOpen(true)
        }
      />
      <DatePicker
        isOpen={isOpen}
        title={t('games.picker.date')}
        value={getJstToday()}
        minimumDate={getJstToday()}
        maximumDate={getLastSelectableDate()}
        onSelect={date => onChange({...filter, date})}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The chips of a `ChipRow`. */
export function RecruitmentFilters(props: FilterProps): ReactElement {
  const {t} = useTranslation();
  const {filter, onChange} = props;

  return (
    <>
      <Chip
        label={t('recruitments.filter.all')}
        isSelected={isFilterEmpty(filter)}
        onPress={() => onChange(EMPTY_FILTER)}
      />
      <ClubFilter {...props} />
      <DateFilter {...props} />
      <ConditionChips
        value={filter.conditions}
        onChange={conditions => onChange({...filter, conditions})}
      />
    </>
  );
}
