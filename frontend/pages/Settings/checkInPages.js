// The pages that show the same editors as onboarding. Each editor saves as the member changes it.
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { CheckInTimes } from '../../components/settings/CheckInTimes';
import { DimensionList } from '../../components/settings/DimensionList';
import { RecoveryActionEditor } from '../../components/settings/RecoveryActionEditor';
import { Text } from '../../components/Text';

function EditorPage({ routeName, stepName, children }) {
  const { t } = useTranslation();
  return (
    <Page header={<PageHeader title={t(`settings.${routeName}.title`)} />}>
      <Text variant="secondary">{t(`onboarding.${stepName}.hint`)}</Text>
      {children}
    </Page>
  );
}

export function DimensionSettingsPage({ route }) {
  return (
    <EditorPage routeName={route.name} stepName="dimensions">
      <DimensionList />
    </EditorPage>
  );
}

export function ReminderSettingsPage({ route }) {
  return (
    <EditorPage routeName={route.name} stepName="times">
      <CheckInTimes />
    </EditorPage>
  );
}

export function RecoverySettingsPage({ route }) {
  return (
    <EditorPage routeName={route.name} stepName="recovery">
      <RecoveryActionEditor zone="Caution" />
      <RecoveryActionEditor zone="Stop" />
    </EditorPage>
  );
}
