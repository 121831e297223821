import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ClubBadge} from '../../../components/ClubBadge';
import {useClub} from '../../../components/ClubsContext';
import {OptionSheet} from '../../../components/OptionSheet';
import type {PostValues} from '../../../validation/timeline';
import {useOrderedClubs} from '../../common/useOrderedClubs';

interface TopicChipProps {
  control: Control<PostValues>;
  isDisabled: boolean;
}

/** Selects the club that a post is about. */
export function TopicChip({control, isDisabled}: TopicChipProps): ReactElement {
  const {t} = useTranslation();
  const clubs = useOrderedClubs();
  const {field} = useController({control, name: 'club_id'});
  const {shortName} = useClub(field.value);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={t('timeline.post.topic', {club: shortName})}
        leading={<ClubBadge clubId={field.value} size={20} />}
        trailingIcon="down"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('timeline.composer.topicLabel')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={clubs.map(club => ({
          value: club.id,
          label: club.name,
          leading: <ClubBadge clubId={club.id} size={24} />,
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
