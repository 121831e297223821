import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';

const STEPS = [
  {name: 'apply', icon: 'userAdd', tone: 'accent'},
  {name: 'chat', icon: 'mail', tone: 'secondary'},
  {name: 'meet', icon: 'location', tone: 'like'},
] as const;

/** Explains what follows an application. */
export function ApplicationSteps(): ReactElement {
  const {t} = useTranslation();

  return (
    <ListSection title={t('recruitments.steps.title')}>
      {STEPS.map(({name, icon, tone}) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`recruitments.steps.${name}.title`)}
          description={t(`recruitments.steps.${name}.message`)}
        />
      ))}
    </ListSection>
  );
}
