import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Page } from '../../components/layout/Page';
import { Note } from '../../components/Note';
import { ReadOnlyNote } from '../../components/subscription/ReadOnlyNote';
import { useSession } from '../../context/SessionContext';
import { SPACING } from '../../styles/tokens';
import { CompanionHeader } from './CompanionHeader';
import { Composer } from './Composer';
import { ExchangeList } from './ExchangeList';
import { useReplies } from './useReplies';

/** Says why the member cannot write. */
function AccessNotice({ access }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (access === 'readOnly') return <ReadOnlyNote />;
  return (
    <>
      <Note text={t(`companion.access.${access}`)} />
      {access === 'optedOut' && (
        <Button
          variant="tonal"
          label={t('companion.review')}
          onPress={() => navigation.navigate('CompanionSettings')}
        />
      )}
    </>
  );
}

function SignInNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Note icon="cloud-key-outline" text={t('companion.signInRequired')} />
      <Button variant="tonal" label={t('syncStatus.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </>
  );
}

export function Conversation({ access, exchanges, historyStatus }) {
  const { bottom } = useSafeAreaInsets();
  const isExpired = useSession().session?.isExpired;
  const replies = useReplies();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <Page header={<CompanionHeader />} isScrollable={false}>
        <ExchangeList
          exchanges={exchanges}
          historyStatus={historyStatus}
          replies={replies}
          canRetry={access === 'ready' && !isExpired}
        />
        <View style={[styles.footer, { paddingBottom: bottom + SPACING.gap }]}>
          {access !== 'ready' && <AccessNotice access={access} />}
          {access === 'ready' && isExpired && <SignInNotice />}
          <Composer access={access} onSend={replies.sendMessage} onCrisis={replies.openSupport} />
        </View>
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.page, paddingTop: SPACING.small },
});
