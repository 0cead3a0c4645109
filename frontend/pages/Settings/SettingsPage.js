import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { LinkRow } from '../../components/settings/LinkRow';
import { SubscriptionRow } from '../../components/settings/SubscriptionRow';
import { QuestThemeRow } from '../../components/subscription/QuestThemeRow';
import { useUser } from '../../context/RecordsContext';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useIsQuestTheme } from '../../hooks/useSubscription';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getLoadIcon } from '../../styles/icons';
import { AccountCard } from './AccountCard';
import { AppearanceRow, IdentityTagsRow, MatrixAxisRow, RegionRow } from './choiceRows';
import { SignOutRow } from './SignOutRow';

function Section({ name, children }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`settings.sections.${name}`)} />
      <ListCard>{children}</ListCard>
    </>
  );
}

export function SettingsPage() {
  const { t } = useTranslation();
  const { loadBudget } = useUser();
  const reminderStatus = useReminderStatus();
  const syncStatus = useSyncStatus();
  const isQuestTheme = useIsQuestTheme();
  const getRowProps = (routeName, subtitleKey = `settings.${routeName}.detail`) => ({
    routeName,
    title: t(`settings.${routeName}.title`),
    subtitle: t(subtitleKey),
  });

  return (
    <Page header={<PageHeader title={t('settings.title')} />}>
      <AccountCard />
      <Section name="checkIns">
        <LinkRow icon="heart-pulse" {...getRowProps('DimensionSettings')} />
        <LinkRow
          icon="bell-outline"
          {...getRowProps('ReminderSettings', `settings.ReminderSettings.${reminderStatus}`)}
        />
        <LinkRow icon="sprout-outline" {...getRowProps('RecoverySettings')} />
      </Section>
      <Section name="planning">
        <MatrixAxisRow />
        <LinkRow
          routeName="LoadBudget"
          icon={getLoadIcon(isQuestTheme)}
          title={t('loadBudget.title')}
          subtitle={t('loadBudget.summary', loadBudget)}
        />
        <LinkRow icon="weather-sunset-up" {...getRowProps('DaySettings')} />
      </Section>
      <Section name="display">
        <AppearanceRow />
        <LinkRow icon="ear-hearing" {...getRowProps('SensoryEpisodes')} />
      </Section>
      <Section name="support">
        <RegionRow />
        <IdentityTagsRow />
      </Section>
      <Section name="plus">
        <SubscriptionRow />
        <QuestThemeRow />
        <LinkRow icon="chat-outline" tone="Caution" {...getRowProps('CompanionSettings')} />
      </Section>
      <Section name="data">
        <LinkRow
          icon="cloud-sync-outline"
          tone="neutral"
          {...getRowProps('SyncStatus', `syncStatus.states.${syncStatus}.title`)}
        />
        <LinkRow icon="shield-check-outline" tone="neutral" {...getRowProps('Privacy')} />
        <LinkRow icon="tray-arrow-up" tone="neutral" {...getRowProps('Export')} />
        <LinkRow icon="tray-arrow-down" tone="neutral" {...getRowProps('Import')} />
      </Section>
      <Section name="account">
        <SignOutRow />
        <LinkRow icon="trash-can-outline" tone="neutral" {...getRowProps('DeleteAccount')} />
      </Section>
    </Page>
  );
}
