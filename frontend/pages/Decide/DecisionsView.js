import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/layout/Page';
import { ListRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncNotice } from '../../components/SyncNotice';
import { useToday } from '../../context/ClockContext';
import { useItems, useUser } from '../../context/RecordsContext';
import { getLocalDate } from '../../domain/dates';
import { QUEST_NAMES, countAnswers, groupDecisions } from '../../domain/decisions';
import { formatRelativeDate } from '../../locales/formatDates';
import { QUEST_ICONS } from './questIcons';

const EXCERPT_LENGTH = 80;

function getExcerpt(text) {
  const characters = [...text];
  return characters.length > EXCERPT_LENGTH ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…` : text;
}

function Introduction() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="sign-direction"
        title={t('decision.emptyTitle')}
        message={t('decision.emptyMessage')}
      />
      <ListCard>
        {QUEST_NAMES.map((name) => (
          <ListRow
            key={name}
            {...QUEST_ICONS[name]}
            title={t(`decision.quests.${name}.name`)}
            subtitle={t(`decision.quests.${name}.prompt`)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function DecisionsView({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { dayStartTime } = useUser();
  const decisions = useItems('decision');
  const { drafts, pastDecisions } = groupDecisions(decisions);
  const openDecision = (decisionId) => navigation.navigate('Decision', { decisionId });

  function renderDraft(draft) {
    const subtitle = t('decision.progress', { answerCount: countAnswers(draft), total: QUEST_NAMES.length });
    return (
      <ListRow
        key={draft.id}
        icon="pencil-outline"
        tone="Caution"
        title={getExcerpt(draft.question)}
        subtitle={subtitle}
        onPress={() => openDecision(draft.id)}
      />
    );
  }

  function renderPastDecision({ id, question, outcome = '', decidedAt }) {
    const date = formatRelativeDate(getLocalDate(decidedAt, dayStartTime), today);
    const subtitle = t('decision.pastSubtitle', { outcome: getExcerpt(outcome), date });
    return (
      <ListRow
        key={id}
        icon="check"
        title={getExcerpt(question)}
        subtitle={subtitle}
        onPress={() => openDecision(id)}
      />
    );
  }

  return (
    <Page
      header={header}
      footer={<Button icon="plus" label={t('decision.start')} onPress={() => openDecision()} />}
    >
      {decisions.length === 0 && <Introduction />}
      {drafts.length > 0 && (
        <>
          <SectionHeader title={t('decision.drafts')} />
          <PagedListCard items={drafts} renderItem={renderDraft} />
        </>
      )}
      {pastDecisions.length > 0 && (
        <>
          <SectionHeader title={t('decision.past')} />
          <PagedListCard items={pastDecisions} renderItem={renderPastDecision} />
        </>
      )}
      <SyncNotice />
    </Page>
  );
}
