import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { answerRequest } from '../../api/receivedInvites';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { Text } from '../../components/Text';
import { useNow } from '../../context/ClockContext';
import { useReceivedInvites } from '../../context/ReceivedInvitesContext';
import { useRequest } from '../../hooks/useRequest';
import { formatDayAndTime } from '../../locales/formatDayAndTime';
import { SPACING } from '../../styles/tokens';

const ANSWERS = ['here', 'later', 'unavailable'];

/** A member's message. An answer shows as chosen only once the server has it. */
export function ReceivedRequest({ invite: { id: inviteId, memberName: name }, request }) {
  const { t } = useTranslation();
  const { changeInvite } = useReceivedInvites();
  const { run, isBusy, error } = useRequest('receivedInvites.errors');
  const when = formatDayAndTime(request.at, useNow());
  const sendAnswer = (answer) =>
    run(() => changeInvite((client) => answerRequest(client, { inviteId, requestId: request.id, answer })));
  const savedHint = request.answer && t('receivedInvites.answerShared', { name });

  return (
    <View style={styles.request}>
      <Text variant="caption">{t('receivedInvites.received', { when })}</Text>
      <Text variant="bodyStrong" selectable>
        {t('common.quoted', { text: request.message })}
      </Text>
      <OptionGroup
        isLabelHidden
        columnCount={2}
        label={t('receivedInvites.answerLabel', { name, when })}
        hint={isBusy ? t('receivedInvites.answerSending') : savedHint}
        error={error}
        options={ANSWERS.map((value) => ({ value, label: t(`contactRequest.answers.${value}`) }))}
        value={request.answer}
        onChange={(answer) => !isBusy && sendAnswer(answer)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  request: { gap: SPACING.small },
});
