import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Collapsible } from '../../../components/Collapsible';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Note } from '../../../components/Note';
import { Text } from '../../../components/Text';
import { describeAnswer } from '../../../components/zone/describeAnswer';
import { useTheme } from '../../../context/ThemeContext';
import { toTimeOfDay } from '../../../domain/dates';
import { computeZone, getEffectiveZone } from '../../../domain/zone';
import { useQuestionnaire } from '../../../hooks/useQuestionnaire';
import { useRecordWriter } from '../../../hooks/useRecordWriter';
import { ZONE_ICONS, getDimensionIcon } from '../../../styles/icons';
import { SPACING } from '../../../styles/tokens';
import { CardTitle } from '../CardTitle';

function AnswerRow({ answer }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary" style={styles.text}>
        {answer.text ?? t('historyDay.removedQuestion')}
      </Text>
      <Text variant="label">{describeAnswer(answer, t)}</Text>
    </View>
  );
}

function StrainedDimensions({ dimensionScores }) {
  const { t } = useTranslation();
  const strainedDimensions = useQuestionnaire()
    .filter(({ dimension }) => dimension.id in dimensionScores)
    .map(({ dimension: { id, name, stopThreshold } }) => ({
      id,
      name,
      zone: computeZone([{ score: dimensionScores[id], stopThreshold }]),
    }))
    .filter(({ zone }) => zone !== 'GO');
  if (strainedDimensions.length === 0) return null;
  return (
    <View style={styles.chips}>
      {strainedDimensions.map(({ id, name, zone }) => (
        <Chip
          key={id}
          tone={zone}
          icon={getDimensionIcon(id)}
          label={t('historyDay.strained', { name })}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

/** One past check-in, with its answers as they were asked. */
export function CheckInCard({ checkIn }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { deleteWithUndo } = useRecordWriter();
  const { answers, dimensionScores, selectedZone, wentWell } = checkIn;
  const zone = getEffectiveZone(checkIn);
  const kind = t(`checkIn.kinds.${checkIn.kind}`);
  const time = toTimeOfDay(checkIn.at);

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={ZONE_ICONS[zone ?? 'unknown']} tone={zone ?? 'neutral'} />
        <View style={styles.text}>
          <CardTitle>{kind}</CardTitle>
          <Text variant="secondary">{`${zone ? t(`zones.${zone}`) : t('history.noZone')} · ${time}`}</Text>
        </View>
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          color={colors.textSecondary}
          label={t('historyDay.delete', { kind, time })}
          onPress={() => deleteWithUndo('checkIn', checkIn, t('historyDay.deleted'))}
        />
      </View>
      {selectedZone && selectedZone !== checkIn.zone && (
        <Note icon="account-check-outline" text={t('zoneResult.selected')} />
      )}
      {Boolean(wentWell) && (
        <View>
          <Text variant="captionStrong" color={colors.primary}>
            {t('checkIn.wentWell')}
          </Text>
          <Text>{t('common.quoted', { text: wentWell })}</Text>
        </View>
      )}
      <StrainedDimensions dimensionScores={dimensionScores} />
      {answers.length > 0 && (
        <Collapsible
          icon="format-list-checks"
          tone="neutral"
          title={t('historyDay.showAnswers', { count: answers.length })}
        >
          {answers.map((answer) => (
            <AnswerRow key={answer.questionId} answer={answer} />
          ))}
        </Collapsible>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  chip: { maxWidth: '100%' },
});
