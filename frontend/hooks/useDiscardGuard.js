import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before a page with unsaved changes is left. Render `<ConfirmModal {...discardModalProps} />`,
 * and call leavePage after saving, which goes back without asking.
 */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    leavePage() {
      if (isLeaving.current) return;
      isLeaving.current = true;
      navigation.goBack();
    },
    discardModalProps: {
      visible: Boolean(blockedAction),
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      onClose: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
    },
  };
}
