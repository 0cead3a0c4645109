import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Page } from '../../components/layout/Page';
import { TabHeader } from '../../components/layout/TabHeader';
import { LinkRow } from '../../components/settings/LinkRow';
import { SubscriptionRow } from '../../components/settings/SubscriptionRow';
import { QuestThemeRow } from '../../components/subscription/QuestThemeRow';
import { SyncNotice } from '../../components/SyncNotice';

export function MorePage() {
  const { t } = useTranslation();
  const getRowProps = (routeName) => ({
    routeName,
    title: t(`more.${routeName}.title`),
    subtitle: t(`more.${routeName}.detail`),
  });
  return (
    <Page isTab header={<TabHeader title={t('tabs.More')} subtitle={t('more.subtitle')} />}>
      <SyncNotice />
      <ListCard>
        <LinkRow icon="compass-outline" {...getRowProps('Decide')} />
        <LinkRow icon="account-heart-outline" tone="Stop" {...getRowProps('Contacts')} />
        <LinkRow icon="chat-outline" tone="Caution" {...getRowProps('Companion')} />
      </ListCard>
      <ListCard>
        <SubscriptionRow />
        <QuestThemeRow />
      </ListCard>
      <ListCard>
        <LinkRow icon="cog-outline" tone="neutral" {...getRowProps('Settings')} />
      </ListCard>
    </Page>
  );
}
