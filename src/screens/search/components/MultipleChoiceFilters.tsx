import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Chip} from '../../../components/Chip';
import {ClubBadge} from '../../../components/ClubBadge';
import {useClubs} from '../../../components/ClubsContext';
import {SelectionMark} from '../../../components/SelectionMark';
import {Text} from '../../../components/Text';
import {useLanguage} from '../../../components/useLanguage';
import {LEAGUES} from '../../../constants/clubs';
import {REGIONS} from '../../../constants/prefectures';
import {toggleIds} from '../../../store/searchFilters';

interface SelectionProps {
  selectedIds: number[];
  onChange: (selectedIds: number[]) => void;
}

interface OptionSectionProps extends SelectionProps {
  title: string;
  options: {id: number; label: string; leading?: ReactNode}[];
}

/** Chips under a checkbox that selects or clears all of them. */
function OptionSection({
  title,
  options,
  selectedIds,
  onChange,
}: OptionSectionProps): ReactElement {
  const optionIds = options.map(({id}) => id);
  const areAllSelected = optionIds.every(id => selectedIds.includes(id));

  return (
    <View className="border-t border-border pb-2 pt-1">
      <Pressable
        role="checkbox"
        aria-checked={areAllSelected}
        onPress={() => onChange(toggleIds(selectedIds, optionIds))}
        className="min-h-11 flex-row items-center gap-2.5 active:opacity-70">
        <SelectionMark shape="checkbox" isSelected={areAllSelected} />
        <Text weight="semibold" className="flex-1">
          {title}
        </Text>
      </Pressable>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map(({id, label, leading}) => (
          <Chip
            key={id}
            label={label}
            leading={leading}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleIds(selectedIds, [id]))}
          />
        ))}
      </View>
    </View>
  );
}

export function PrefectureFilter(selection: SelectionProps): ReactElement {
  const language = useLanguage();

  return (
    <>
      {REGIONS.map(region => (
        <OptionSection
          key={region.id}
          title={region[language]}
          options={region.prefectures.map(prefecture => ({
            id: prefecture.code,
            label: prefecture[language],
          }))}
          {...selection}
        />
      ))}
    </>
  );
}

export function ClubFilter(selection: SelectionProps): ReactElement {
  const {t} = useTranslation();
  const clubs = useClubs();

  return (
    <>
      {LEAGUES.map(league => (
        <OptionSection
          key={league}
          title={t(`components.league.${league}`)}
          options={clubs
            .filter(club => club.league === league)
            .map(({id, shortName}) => ({
              id,
              label: shortName,
              leading: <ClubBadge clubId={id} size={22} />,
            }))}
          {...selection}
        />
      ))}
    </>
  );
}
