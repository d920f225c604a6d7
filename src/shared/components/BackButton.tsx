import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './RoundButton';

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      label={t('common.back')}
      icon="chevron-left"
      onPress={() => navigation.goBack()}
    />
  );
}
