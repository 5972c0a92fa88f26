import { useNavigation } from '@react-navigation/native';
import { Row } from '@ui/components/Row';
import { useAiSettings } from '@ui/service/ai';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

export function AiRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const provider = useAiSettings().data?.provider;
  return (
    <Row
      icon={Sparkles}
      title={t('ai.title')}
      value={provider && t(`ai.providers.${provider}`)}
      onPress={() => navigation.navigate('AiSettings')}
    />
  );
}
