import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { useAiSettings } from '@ui/service/ai';
import { useTranslation } from 'react-i18next';
import { SettingsForm } from './SettingsForm';

export function AiSettingsPage() {
  const { t } = useTranslation();
  const stored = useAiSettings();
  if (stored.data) return <SettingsForm saved={stored.data} />;
  return (
    <Screen title={t('ai.title')}>
      <Loaded query={stored}>{() => null}</Loaded>
    </Screen>
  );
}
