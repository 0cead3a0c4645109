import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useIsQuestTheme, useSubscription } from '../../hooks/useSubscription';
import { Chip } from '../Chip';
import { SwitchRow } from '../inputs/Switch';
import { ListRow } from '../ListRow';

/** A row for a ListCard: the theme's switch for a subscriber, and a link to the paywall for anyone else. */
export function QuestThemeRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateUser } = useRecordWriter();
  const { canEdit } = useSubscription();
  const isQuestTheme = useIsQuestTheme();
  const rowProps = {
    icon: 'sword',
    tone: 'Caution',
    title: t('subscription.benefits.quest.title'),
    subtitle: t('subscription.benefits.quest.detail'),
  };

  return canEdit ? (
    <SwitchRow
      {...rowProps}
      value={isQuestTheme}
      onChange={(isOn) => updateUser({ theme: isOn ? 'quest' : 'standard' })}
    />
  ) : (
    <ListRow
      {...rowProps}
      trailing={<Chip tone="GO" label={t('subscription.badge')} />}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
