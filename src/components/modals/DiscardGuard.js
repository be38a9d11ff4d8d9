import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

/** While `enabled`, asks for confirmation before the screen is removed. */
export default function DiscardGuard({ enabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      // A screen above this one can also try to remove it.
      showsWhenBlurred

      visible={Boolean(blockedAction)}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
