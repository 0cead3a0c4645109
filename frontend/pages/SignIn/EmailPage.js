import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { useSession } from '../../context/SessionContext';
import { isEmailAddress } from '../../domain/validation';
import { useRequest } from '../../hooks/useRequest';
import { SignInHeading } from './SignInHeading';

export function EmailPage({ navigation }) {
  const { t } = useTranslation();
  const { client, session } = useSession();
  const request = useRequest('signIn.errors');
  const [text, setText] = useState(session?.email ?? '');

  async function sendCode() {
    const email = text.trim();
    if (!isEmailAddress(email)) request.setError({ key: 'signIn.emailInvalid' });
    else if (!request.isBusy && (await request.run(() => requestCode(client, email))))
      navigation.navigate('VerifyCode', { email });
  }

  return (
    <Page
      header={<PageHeader title={t('signIn.title')} />}
      footer={<Button label={t('signIn.sendCode')} isBusy={request.isBusy} onPress={sendCode} />}
    >
      <SignInHeading icon="email-outline" title={t('signIn.emailHeading')} hint={t('signIn.emailHint')} />
      <TextField
        label={t('signIn.emailLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendCode}
        error={request.error}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
      />
    </Page>
  );
}
