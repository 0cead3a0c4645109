import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requestCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { showToast } from '../../components/toast';
import { useSession } from '../../context/SessionContext';
import { useRequest } from '../../hooks/useRequest';
import { TYPOGRAPHY } from '../../styles/tokens';
import { SignInHeading } from './SignInHeading';

const CODE_LENGTH = 6;

export function CodePage({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { client, signIn } = useSession();
  const request = useRequest('signIn.errors');
  const [code, setCode] = useState('');

  function submitCode(digits) {
    if (digits.length < CODE_LENGTH) request.setError({ key: 'signIn.codeIncomplete' });
    else if (!request.isBusy) request.run(() => signIn(email, digits));
  }

  function changeCode(text) {
    // Pasted text can hold spaces or words around the digits.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  async function resendCode() {
    if (!(await request.run(() => requestCode(client, email)))) return;
    setCode('');
    showToast({ message: t('signIn.resent') });
  }

  return (
    <Page
      header={<PageHeader title={t('signIn.title')} />}
      footer={
        <>
          <Button label={t('signIn.continue')} isBusy={request.isBusy} onPress={() => submitCode(code)} />
          <Button variant="quiet" label={t('signIn.resend')} disabled={request.isBusy} onPress={resendCode} />
        </>
      }
    >
      <SignInHeading
        icon="email-check-outline"
        title={t('signIn.codeHeading')}
        hint={t('signIn.codeHint', { email })}
      />
      <TextField
        label={t('signIn.codeLabel')}
        value={code}
        onChangeText={changeCode}
        error={request.error}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        contentStyle={styles.code}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: TYPOGRAPHY.cardTitle.fontSize, letterSpacing: 8 },
});
