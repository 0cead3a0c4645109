import isDeepEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { DateField } from '../../components/inputs/DateField';
import { FieldError } from '../../components/inputs/Field';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { SwitchRow } from '../../components/inputs/Switch';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useToday } from '../../context/ClockContext';
import { useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { DETAIL_SECTIONS, getPresetPeriod, PERIOD_DAY_COUNTS, SUMMARY_SECTIONS } from '../../domain/report';
import { renderReport } from './document/renderReport';
import { PAGE_MARGIN_POINTS } from './document/styleSheet';
import { useReport } from './useReport';

const PeriodCard = memo(function PeriodCard({ period, error, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const periodNames = Object.keys(PERIOD_DAY_COUNTS);
  return (
    <Card>
      <OptionGroup
        label={t('report.period')}
        isLabelHidden
        options={periodNames.map((value) => ({ value, label: t(`report.periods.${value}`) }))}
        value={periodNames.find((name) => isDeepEqual(getPresetPeriod(name, today), period))}
        onChange={(name) => onChange(getPresetPeriod(name, today))}
      />
      <DateField
        label={t('report.startDate')}
        value={period.startDate}
        onChange={(startDate) => onChange({ ...period, startDate })}
      />
      <DateField
        label={t('report.endDate')}
        value={period.endDate}
        onChange={(endDate) => onChange({ ...period, endDate })}
        error={error}
      />
    </Card>
  );
});

export function ReportPage() {
  const { t } = useTranslation();
  const { printer } = useServices();
  const { displayName } = useUser();
  const today = useToday();
  const [period, setPeriod] = useState(() => getPresetPeriod('threeMonths', today));
  const [sectionNames, setSectionNames] = useState(SUMMARY_SECTIONS);
  const [printStatus, setPrintStatus] = useState('idle');
  const { report, periodError, hasReadFailed } = useReport(period);
  const errorKey =
    (hasReadFailed && 'storage.historyFailed') ||
    (sectionNames.length === 0 && 'report.errors.noSections') ||
    (printStatus === 'failed' && 'files.shareFailed');

  async function sharePdf() {
    const html = renderReport(report, { sectionNames, displayName, today });
    setPrintStatus('printing');
    try {
      await printer.sharePdf({
        name: t('report.fileName', { date: today }),
        html,
        margin: PAGE_MARGIN_POINTS,
      });
      setPrintStatus('idle');
    } catch {
      setPrintStatus('failed');
    }
  }

  function renderSectionRow(name) {
    const count = report?.sections[name].length;
    const otherNames = sectionNames.filter((otherName) => otherName !== name);
    return (
      <SwitchRow
        key={name}
        title={t(`report.sections.${name}`)}
        subtitle={report && t(`report.counts.${count > 0 ? name : 'none'}`, { count })}
        value={sectionNames.includes(name)}
        onChange={(isIncluded) => setSectionNames(isIncluded ? [...otherNames, name] : otherNames)}
      />
    );
  }

  return (
    <Page
      header={<PageHeader title={t('report.title')} />}
      footer={
        <>
          <FieldError error={errorKey && { key: errorKey }} />
          <Button
            label={t('report.create')}
            icon="file-chart-outline"
            isBusy={printStatus === 'printing' || (!report && !periodError && !hasReadFailed)}
            disabled={!report || sectionNames.length === 0}
            onPress={sharePdf}
          />
        </>
      }
    >
      <PeriodCard period={period} error={periodError} onChange={setPeriod} />
      <SectionHeader title={t('report.firstPage')} />
      <ListCard>{SUMMARY_SECTIONS.map(renderSectionRow)}</ListCard>
      <SectionHeader title={t('report.laterPages')} />
      <ListCard>{DETAIL_SECTIONS.map(renderSectionRow)}</ListCard>
    </Page>
  );
}
