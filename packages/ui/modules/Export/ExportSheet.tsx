import type { FormatName } from '@core/services/export/formats';
import { counted } from '@ui/assets/i18n/counted';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Select } from '@ui/components/Field/Select';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { SwitchRow } from '@ui/components/SwitchRow';
import { Text } from '@ui/components/Text';
import { type ExportJob, useExport } from '@ui/service/exports';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface Offer {
  title: string;
  /** Which rows the file will hold. */
  scope: string;
  /** Why those are not all the rows. */
  partial?: 'truncated' | 'incomplete' | 'page';
  formats: FormatName[];
  job: ExportJob;
}

export function useExportSheet() {
  const openSheet = useOpenSheet();
  return (offer: Offer) => openSheet((close) => <ExportSheet {...offer} close={() => close()} />);
}

function ExportSheet({ title, scope, partial, formats, job, close }: Offer & { close(): void }) {
  const { t } = useTranslation();
  const [format, setFormat] = useState(formats[0]);
  const [raw, setRaw] = useState(false);
  const { start, isPending, error, rowsWritten } = useExport(job);
  const options = formats.map((value) => ({ value, label: t(`exporting.formats.${value}`) }));

  const footer = (
    <>
      <Button grow label={t('common.cancel')} onPress={close} />
      <Button
        grow
        kind="primary"
        icon={Share}
        label={t('exporting.start')}
        busy={isPending}
        onPress={() => start({ format, raw }, close)}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} firm={isPending}>
      <Block>
        {error && <ErrorBanner error={error} />}
        <Text color="textMuted">{isPending ? t('exporting.written', counted(rowsWritten)) : scope}</Text>
        {partial && (
          <Banner
            tone="warning"
            title={t(`exporting.partial.${partial}.title`)}
            message={t(`exporting.partial.${partial}.message`)}
          />
        )}
        {!isPending && (
          <Select<FormatName> label={t('exporting.format')} options={options} value={format} onChange={setFormat} />
        )}
      </Block>
      {!isPending && format === 'csv' && (
        <SwitchRow title={t('exporting.raw')} detail={t('exporting.rawDetail')} value={raw} onChange={setRaw} />
      )}
    </Sheet>
  );
}
