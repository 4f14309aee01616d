import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../components/Button';

/** The "+ Log" button, which each form of Home puts in a different card. */
export function useLogAction(): Action {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return { label: t('log'), icon: 'add', onPress: () => navigation.navigate('LogEntry') };
}
