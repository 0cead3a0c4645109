import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { useToday } from '../../context/ClockContext';
import { formatRelativeDate } from '../../locales/formatDates';
import { SPACING } from '../../styles/tokens';
import { MessageBubble } from './MessageBubble';
import { ReplyStatus } from './ReplyStatus';

const PAGE_SIZE = 25;

/** The latest exchanges, in reading order. An inverted list would reverse that order for screen readers. */
export function ExchangeList({ exchanges, historyStatus, replies, canRetry }) {
  const { t } = useTranslation();
  const today = useToday();
  const scrollView = useRef(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isShowingEarlier = useRef(false);
  const visibleExchanges = exchanges.slice(-visibleCount);

  const scrollToLatest = () => scrollView.current?.scrollToEnd({ animated: false });

  function showEarlier() {
    isShowingEarlier.current = true;
    setVisibleCount(visibleCount + PAGE_SIZE);
  }

  function handleContentSizeChange() {
    if (!isShowingEarlier.current) scrollToLatest();
    isShowingEarlier.current = false;
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      onLayout={scrollToLatest}
      onContentSizeChange={handleContentSizeChange}
      contentContainerStyle={styles.content}
    >
      {historyStatus === 'error' && <Note text={t('storage.historyFailed')} />}
      {historyStatus === 'loaded' && exchanges.length === 0 && (
        <EmptyState icon="mirror" title={t('companion.emptyTitle')} message={t('companion.emptyMessage')} />
      )}
      {exchanges.length > visibleCount && (
        <Button variant="link" isSmall label={t('companion.showEarlier')} onPress={showEarlier} />
      )}
      {visibleExchanges.map(({ message, reply, date }, index) => (
        <Fragment key={message.id}>
          {date !== visibleExchanges[index - 1]?.date && (
            <Text variant="caption" align="center" style={styles.date}>
              {formatRelativeDate(date, today)}
            </Text>
          )}
          <MessageBubble message={message} />
          {reply ? (
            <MessageBubble message={reply} />
          ) : (
            <ReplyStatus
              {...replies.getReplyState(message.id)}
              onRetry={canRetry ? () => replies.sendMessage(message) : undefined}
              onOpenSupport={replies.openSupport}
            />
          )}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.small },
  date: { marginTop: SPACING.tiny, textTransform: 'capitalize' },
});
