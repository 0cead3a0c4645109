import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { Page } from '../../components/layout/Page';
import { useHistory, useLocalValue } from '../../context/RecordsContext';
import { listExchanges } from '../../domain/companion';
import { useCompanionAccess } from '../../hooks/useCompanionAccess';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { CompanionGate } from './CompanionGate';
import { CompanionHeader } from './CompanionHeader';
import { Conversation } from './Conversation';

export function CompanionPage({ navigation }) {
  const access = useCompanionAccess();
  const isStopZone = useCurrentZone().zone === 'Stop';
  const hasDraft = Boolean(useLocalValue('companionDraft'));
  const { items, status: historyStatus } = useHistory('companionMessage');
  const exchanges = useMemo(() => listExchanges(items), [items]);

  useFocusEffect(
    useCallback(() => {
      if (isStopZone) navigation.replace('Support', { reason: 'companion' });
    }, [isStopZone, navigation]),
  );

  const hasConversation = access === 'ready' || hasDraft || exchanges.length > 0;
  if (isStopZone || (!hasConversation && historyStatus === 'loading'))
    return <Page header={<CompanionHeader />} />;
  if (!hasConversation) return <CompanionGate access={access} />;
  return <Conversation access={access} exchanges={exchanges} historyStatus={historyStatus} />;
}
