import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { Source } from '@core/services/import/source';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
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
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [choices, setChoices] = useState<SourceChoices>({ tableName: source.tableNames[0], layout: {}, notation: {} });
  const [isSourceSettled, setSourceSettled] = useState(false);
  const reading = useReading(source, choices);
  const target = useTarget(connectionId, choices.tableName, table);
  const { mutation: run, rowsDone, cancel } = useImportRun(connectionId);

  async function askToStop() {
    const stops = await confirm({
      title: t('importing.progress.stopTitle'),
      message: t('importing.progress.stopMessage'),
      confirmLabel: t('importing.progress.stop'),
      cancelLabel: t('importing.progress.goOn'),
    });
    if (stops) cancel();
  }

  usePreventRemove(!run.isSuccess, () => {
    if (run.isPending) askToStop();
    else if (isSourceSettled) setSourceSettled(false);
    else onBack();
  });

  if (run.isSuccess) return <ReportStep plan={run.variables} report={run.data} onDone={navigation.goBack} />;
  if (run.isPending) return <ProgressStep plan={run.variables} rowsDone={rowsDone} onCancel={cancel} />;
  if (isSourceSettled && reading.isSuccess) {
    return (
      <TargetStep
        connectionId={connectionId}
        reading={reading.data}
        target={target}
        error={run.error}
        onRun={run.mutate}
      />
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
