import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { describeAnswer } from '../../components/zone/describeAnswer';
import { useTheme } from '../../context/ThemeContext';
import { listZoneDrivers } from '../../domain/checkIns';
import { useQuestionnaire } from '../../hooks/useQuestionnaire';

function Reason({ tone, title, detail }) {
  const color = useTheme().colors.tones[tone].text;
  return (
    <Card tone={tone} style={styles.card}>
      <Text variant="button" color={color}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="secondary" color={color}>
          {detail}
        </Text>
      )}
    </Card>
  );
}

/** Names the dimensions and answers that set the zone. */
export function ZoneReasons({ checkIn }) {
  const { t } = useTranslation();
  const questionnaire = useQuestionnaire();
  const { zone, selectedZone } = checkIn;

  if (selectedZone && selectedZone !== zone) {
    const detail = zone && t('zoneResult.answersPointedTo', { zone: t(`zones.${zone}`) });
    return <Reason tone={selectedZone} title={t('zoneResult.selected')} detail={detail} />;
  }
  if (!zone)
    return (
      <Reason tone="neutral" title={t('zoneResult.noAnswers')} detail={t('zoneResult.noAnswersDetail')} />
    );
  if (zone === 'GO') return <Reason tone="GO" title={t('zoneResult.noStrain')} />;

  return listZoneDrivers(checkIn).map(({ dimensionId, answers }) => {
    const name = questionnaire.find(({ dimension }) => dimension.id === dimensionId)?.dimension.name;
    const detail = answers
      .map((answer) => t('zoneResult.answer', { question: answer.text, answer: describeAnswer(answer, t) }))
      .join(' · ');
    const title = t('zoneResult.setBy', { name: name ?? t('zoneResult.removedDimension') });
    return <Reason key={dimensionId} tone={zone} title={title} detail={detail} />;
  });
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
});
