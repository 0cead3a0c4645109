import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { TextField } from '../../components/inputs/TextField';
import { Note } from '../../components/Note';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { buildInvitePreview } from '../../domain/contacts';

/** The invite as it will arrive. With isNameMissing, the member can add the name that it carries. */
export function InvitePreview({ form: { values, errors, setFields }, isNameMissing, canServerSend }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('contactEditor.preview')} />
      {isNameMissing && (
        <TextField
          label={t('contactEditor.memberName')}
          hint={t('contactEditor.memberNameHint')}
          value={values.memberName}
          onChangeText={(memberName) => setFields({ memberName })}
          error={errors.memberName}
          autoComplete="given-name"
        />
      )}
      <Card tone="GO">
        <Text>{buildInvitePreview({ ...values, linkText: t('contactEditor.previewLink') })}</Text>
      </Card>
      <Note text={t(canServerSend ? 'contactEditor.previewHint' : 'contactEditor.noChannel')} />
    </>
  );
}
