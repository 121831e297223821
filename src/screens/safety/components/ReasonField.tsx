import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListSection} from '../../../components/ListSection';
import {OptionRow} from '../../../components/OptionRow';
import {REPORT_REASONS, type ReportValues} from '../../../validation/report';

export function ReasonField({
  control,
}: {
  control: Control<ReportValues>;
}): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'reason'});

  return (
    <View role="radiogroup" aria-label={t('safety.report.reasonTitle')}>
      <ListSection title={t('safety.report.reasonTitle')}>
        {REPORT_REASONS.map(reason => (
          <OptionRow
            key={reason}
            label={t(`safety.report.reasons.${reason}.label`)}
            description={t(`safety.report.reasons.${reason}.description`)}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ListSection>
    </View>
  );
}
