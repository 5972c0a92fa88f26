import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '@ui/components/Sheet/useMenu';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantSheet } from './AssistantSheet';

export function useAssistantAction(connectionId: string | undefined, onSql: (sql: string) => void): MenuAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const [lastPrompt, setLastPrompt] = useState('');

  async function ask() {
    const sql = await openSheet<string>((close) => (
      <AssistantSheet
        connectionId={connectionId}
        initialPrompt={lastPrompt}
        onPrompt={setLastPrompt}
        onSql={close}
        onOpenSettings={() => {
          close();
          navigation.navigate('AiSettings');
        }}
      />
    ));
    if (sql) onSql(sql);
  }

  return { icon: Sparkles, label: t('ai.title'), onPress: ask };
}
