import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';

export default function BackButton({ isFloating }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      isFloating={isFloating}
      onPress={navigation.goBack}
    />
  );
}
