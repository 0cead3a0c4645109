import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { LinkRow } from '../../components/settings/LinkRow';
import { SubscriptionRow } from '../../components/settings/SubscriptionRow';

export function SettingsPage() {
  const { t } = useTranslation();
  const getRowProps = (routeName) => ({
    routeName,
    title: t(`settings.${routeName}.title`),
    subtitle: t(`settings.${routeName}.detail`),
  });
  return (
    <Page header={<PageHeader title={t('settings.title')} />}>
      <SectionHeader title={t('settings.sections.day')} />
      <ListCard>
        <LinkRow icon="weather-sunset-up" {...getRowProps('DaySettings')} />
        <LinkRow icon="ear-hearing" {...getRowProps('SensoryEpisodes')} />
      </ListCard>
      <SectionHeader title={t('settings.sections.plus')} />
      <ListCard>
        <SubscriptionRow />
        <LinkRow icon="chat-outline" tone="Caution" {...getRowProps('CompanionSettings')} />
      </ListCard>
      <SectionHeader title={t('settings.sections.data')} />
      <ListCard>
        <LinkRow icon="tray-arrow-up" tone="neutral" {...getRowProps('Export')} />
        <LinkRow icon="tray-arrow-down" tone="neutral" {...getRowProps('Import')} />
        <LinkRow icon="trash-can-outline" tone="neutral" {...getRowProps('DeleteAccount')} />
      </ListCard>
    </Page>
  );
}
