import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../../components/inputs/ChoiceList';
import { SEVERITIES } from '../../../domain/flares';

export function getSeverityIcon(severity) {
  return `numeric-${severity}-circle-outline`;
}

/** Severities 1 to 5, each described by what the member can still do. */
export function SeverityChoice({ value, onChange }) {
  const { t } = useTranslation();
  const options = SEVERITIES.map((severity) => ({
    value: severity,
    icon: getSeverityIcon(severity),
    tone: 'Stop',
    title: t(`flares.severities.${severity}`),
  }));
  return <ChoiceList label={t('flares.quickTitle')} options={options} value={value} onChange={onChange} />;
}
