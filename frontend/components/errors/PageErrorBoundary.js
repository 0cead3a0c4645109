import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRegionSettings } from '../../hooks/useRegionSettings';
import { EmptyState } from '../EmptyState';
import { Page } from '../layout/Page';
import { PageHeader } from '../layout/PageHeader';
import { CrisisLines } from '../support/CrisisLines';
import { ErrorBoundary } from './ErrorBoundary';

/** It lists the crisis lines itself, because the page that failed can be Support. */
function PageError({ onRetry }) {
  const { t } = useTranslation();
  const { identityTags } = useRegionSettings();
  const exit = useNavigation().canGoBack() ? 'back' : 'none';
  return (
    <Page header={<PageHeader title={t('welcome.name')} exit={exit} />}>
      <EmptyState
        icon="refresh"
        tone="Caution"
        title={t('pageError.title')}
        message={t('pageError.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      <CrisisLines identityTags={identityTags} />
    </Page>
  );
}

/** A navigator's `screenLayout`: a page that throws is replaced, and every other page keeps working. */
export function renderScreenLayout({ children }) {
  return <ErrorBoundary renderFallback={(retry) => <PageError onRetry={retry} />}>{children}</ErrorBoundary>;
}
