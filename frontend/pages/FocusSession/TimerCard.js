import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/inputs/Field';
import { Note } from '../../components/Note';
import { useServices } from '../../context/ServicesContext';
import { setTimer } from '../../domain/focusSessions';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { SPACING } from '../../styles/tokens';
import { TimerDial } from './TimerDial';

const TIMER_MINUTES = [5, 10, 25, 45];

export function TimerCard({ session }) {
  const { t } = useTranslation();
  const { clock, notifications } = useServices();
  const { write } = useRecordWriter();
  const [permission, setPermission] = useState(null);
  const writeTimer = (timerMinutes) => write([setTimer(session, timerMinutes, clock.now())]);

  async function startTimer(timerMinutes) {
    // The phone asks only the first time. The answer must precede the write, which schedules the notification.
    setPermission(await notifications.requestPermission());
    await writeTimer(timerMinutes);
  }

  if (session.timerEndsAt) {
    return (
      <Card>
        <TimerDial session={session}>
          <Button variant="link" isSmall label={t('focus.resetTimer')} onPress={() => writeTimer(null)} />
        </TimerDial>
        {permission === 'denied' && <Note icon="bell-off-outline" text={t('focus.notificationsOff')} />}
      </Card>
    );
  }
  return (
    <Card>
      <Field label={t('focus.timer')}>
        <View style={styles.choices}>
          {TIMER_MINUTES.map((count) => (
            <Button
              key={count}
              variant="neutral"
              isSmall
              label={t('focus.minutes', { count })}
              onPress={() => startTimer(count)}
              style={styles.choice}
            />
          ))}
        </View>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  choice: { flexGrow: 1, paddingHorizontal: SPACING.tiny },
});
