import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { QUEST_NAMES } from '../../domain/decisions';
import { SPACING } from '../../styles/tokens';
import { QUEST_ICONS } from './questIcons';

/** The four answers in the member's words. Pressing one calls onEditQuest(questIndex). */
export function DecisionSummary({ quests, onEditQuest }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {QUEST_NAMES.map((name, questIndex) => {
        const answer = quests[questIndex].answer.trim();
        return (
          <Touchable
            key={name}
            accessibilityHint={t('decision.editAnswer')}
            onPress={() => onEditQuest(questIndex)}
            style={styles.row}
          >
            <IconTile {...QUEST_ICONS[name]} />
            <View style={styles.text}>
              <Text variant="label">{t(`decision.quests.${name}.name`)}</Text>
              <Text variant={answer ? 'body' : 'secondary'}>
                {answer ? t('common.quoted', { text: answer }) : t('decision.noAnswer')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gap },
  text: { flex: 1 },
});
