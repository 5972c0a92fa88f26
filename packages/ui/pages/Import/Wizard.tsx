import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { Source } from '@core/services/import/source';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useConfirmDiscard } from '@ui/hooks/useDiscardGuard';
import type { PageProps } from '@ui/router/routes';
import { type SourceChoices, useImportRun, useReading } from '@ui/service/import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressStep } from './ProgressStep';
import { ReportStep } from './ReportStep';
import { SourceStep } from './SourceStep';
import { TargetStep } from './TargetStep';
import { useTarget } from './useTarget';

interface Props {
  connectionId: string;
  /** The table whose menu opened the wizard. */
  table?: ObjectName;
  source: Source;
  onBack(): void;
}

/** The steps after a file is picked. Back goes to the step before, and keeps what was chosen. */
export function Wizard({ connectionId, table, source, onBack }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<PageProps<'Import'>['navigation']>();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const [choices, setChoices] = useState<SourceChoices>({ tableName: source.tableNames[0], layout: {}, notation: {} });
  const [isSourceSettled, setSourceSettled] = useState(false);
  const reading = useReading(source, choices);
  const target = useTarget(connectionId, choices.tableName, table);
  const { start, cancel, isPending, input: plan, result: report, error, rowsDone } = useImportRun(connectionId);

  async function askToStop() {
    const stops = await confirm({
      title: t('importing.progress.stopTitle'),
      message: t('importing.progress.stopMessage'),
      confirmLabel: t('importing.progress.stop'),
      cancelLabel: t('importing.progress.goOn'),
    });
    if (stops) cancel();
  }

  usePreventRemove(!report, async () => {
    if (isPending) askToStop();
    else if (isSourceSettled) setSourceSettled(false);
    else if (!target.hasChanges || (await confirmDiscard())) onBack();
  });

  if (plan && report) {
    const { schema, name } = plan.target;
    const openTable = () => navigation.replace('Table', { connectionId, schema, name });
    return <ReportStep plan={plan} report={report} onOpen={table ? undefined : openTable} onDone={navigation.goBack} />;
  }
  if (plan && isPending) return <ProgressStep plan={plan} rowsDone={rowsDone} onCancel={cancel} />;
  if (isSourceSettled && reading.isSuccess) {
    return (
      <TargetStep connectionId={connectionId} reading={reading.data} target={target} error={error} onRun={start} />
    );
  }
  return (
    <SourceStep
      source={source}
      choices={choices}
      reading={reading}
      onChange={setChoices}
      onNext={() => setSourceSettled(true)}
    />
  );
}
