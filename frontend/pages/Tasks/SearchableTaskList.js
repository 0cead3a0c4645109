import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/inputs/TextField';
import { TaskCard } from '../../components/planning/TaskCard';
import { searchTasks } from '../../domain/matrix';
import { SPACING } from '../../styles/tokens';

// The default keeps the first visible row in place, which hides rows that a shorter query adds above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A search field above a virtualized list of tasks. It shows emptyState while tasks is empty. */
export function SearchableTaskList({ tasks, emptyState, notice, onMoveRequest }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingTasks = useMemo(() => searchTasks(tasks, deferredQuery), [tasks, deferredQuery]);

  const noMatchState = (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('taskSearch.noMatchTitle')}
      message={t('taskSearch.noMatchMessage')}
      action={{ label: t('taskSearch.clear'), onPress: () => setQuery('') }}
    />
  );

  return (
    <>
      <View style={styles.top}>
        {tasks.length > 0 && (
          <TextField
            isLabelHidden
            label={t('taskSearch.search')}
            placeholder={t('taskSearch.placeholder')}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
          />
        )}
        {notice}
      </View>
      <FlashList
        // A new query starts a new list, at its top.
        key={deferredQuery}
        data={matchingTasks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <TaskCard task={item} onMoveRequest={onMoveRequest} />
          </View>
        )}
        ListEmptyComponent={tasks.length === 0 ? emptyState : noMatchState}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom: bottom + SPACING.gap }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
  row: { paddingBottom: SPACING.small },
});
