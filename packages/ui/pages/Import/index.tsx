import { MAX_CSV_BYTES, MAX_DATABASE_BYTES } from '@core/services/import/openSource';
import type { Source } from '@core/services/import/source';
import { formatSize } from '@core/values/formatSize';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Screen } from '@ui/components/Screen/Screen';
import type { PageProps } from '@ui/router/routes';
import { usePickSource } from '@ui/service/import';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Wizard } from './Wizard';

export function ImportPage({ route }: PageProps<'Import'>) {
  const { t } = useTranslation();
  const [source, setSource] = useState<Source>();
  const picking = usePickSource(setSource);
  if (source) return <Wizard {...route.params} source={source} onBack={() => setSource(undefined)} />;

  const limits = { csvLimit: formatSize(MAX_CSV_BYTES), databaseLimit: formatSize(MAX_DATABASE_BYTES) };
  return (
    <Screen
      title={t('importing.title')}
      footer={
        <Button
          grow
          kind="primary"
          label={t('importing.pick.action')}
          busy={picking.isPending}
          onPress={picking.mutate}
        />
      }
    >
      {picking.isError && (
        <Block>
          <ErrorBanner error={picking.error} />
        </Block>
      )}
      <EmptyState icon={FileInput} title={t('importing.pick.title')} message={t('importing.pick.message', limits)} />
    </Screen>
  );
}
