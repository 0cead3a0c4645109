import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePendingRecords } from '../context/RecordsContext';
import { useSession } from '../context/SessionContext';
import { useSyncState } from '../context/SyncContext';
import { ListCard } from './Card';
import { Chip } from './Chip';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

/** Says when something is on this phone only. It shows nothing while sync is keeping up. */
export function SyncNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useSession();
  const { errorCode } = useSyncState();
  const pendingRecords = usePendingRecords();
  const rejectedCount = pendingRecords.filter(({ rejection }) => rejection).length;

  if (session?.isExpired) {
    return (
      <ListCard>
        <ListRow
          icon="cloud-key-outline"
          tone="neutral"
          title={t('sync.signInAgain')}
          subtitle={t('sync.signInAgainDetail')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListCard>
    );
  }
  if (rejectedCount > 0) {
    return (
      <ListCard>
        <ListRow
          icon="cloud-off-outline"
          tone="neutral"
          title={t('sync.rejected', { count: rejectedCount })}
          subtitle={t('sync.rejectedDetail')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </ListCard>
    );
  }
  if (!errorCode || pendingRecords.length === 0) return null;
  return (
    <View style={styles.chip}>
      <Touchable onPress={() => navigation.navigate('SyncStatus')} style={styles.target}>
        <Chip icon="cloud-off-outline" label={t('sync.savedLocally')} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center' },
  // The target keeps its size without making the notice taller than its chip.
  target: { justifyContent: 'center', marginVertical: -8 },
});
