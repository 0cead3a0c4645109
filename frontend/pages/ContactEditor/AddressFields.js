import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { TextField } from '../../components/inputs/TextField';
import { parsePhoneNumber } from '../../domain/contactForm';

export function AddressFields({ form: { values, errors, setFields }, region }) {
  const { t } = useTranslation();
  const isSms = values.method === 'sms';
  const parsedNumber = parsePhoneNumber(values.phoneText, region);
  const defaultPhoneHint = t(isSms ? 'contactEditor.phoneHint' : 'contactEditor.optionalPhoneHint');
  return (
    <Card>
      <OptionGroup
        label={t('contactEditor.method')}
        options={['sms', 'push'].map((value) => ({ value, label: t(`contactEditor.methods.${value}`) }))}
        value={values.method}
        onChange={(method) => setFields({ method })}
      />
      {!isSms && (
        <TextField
          label={t('contactEditor.email')}
          hint={t('contactEditor.emailHint')}
          value={values.email}
          onChangeText={(email) => setFields({ email })}
          error={errors.email}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          inputMode="email"
        />
      )}
      <TextField
        label={t(isSms ? 'contactEditor.phoneNumber' : 'contactEditor.optionalPhoneNumber')}
        hint={
          parsedNumber
            ? t('contactEditor.phoneParsed', { number: parsedNumber.displayNumber })
            : defaultPhoneHint
        }
        value={values.phoneText}
        onChangeText={(phoneText) => setFields({ phoneText })}
        error={errors.phoneText}
        autoComplete="off"
        inputMode="tel"
      />
    </Card>
  );
}
