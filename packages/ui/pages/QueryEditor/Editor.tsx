import type { Connection } from '@core/services/connections/connection';
import type { Draft } from '@core/services/editor/Draft';
import { startOfLine } from '@core/tsql/lines';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { Screen } from '@ui/components/Screen/Screen';
import { useDiscardGuard } from '@ui/hooks/useDiscardGuard';
import { useWatched } from '@ui/hooks/useWatched';
import { useChooseConnection } from '@ui/modules/ChooseConnection';
import { RunKey } from '@ui/modules/CodeInput/RunKey';
import { useCodeText } from '@ui/modules/CodeInput/useCodeText';
import { ExportResultButton } from '@ui/modules/Export/ExportResultButton';
import { LinkNotice } from '@ui/modules/LinkNotice';
import { Results } from '@ui/modules/Results';
import { StructureButton } from '@ui/modules/StructurePanel';
import { CatalogDatabase } from '@ui/service/catalog';
import Database from 'lucide-react-native/icons/database';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAssistantAction } from './assistant/useAssistantAction';
import { ChartThisButton } from './ChartThisButton';
import { DraftNotice, FirstError, LossNotice, TransactionMark } from './notices';
import { Pane } from './Pane';
import { Progress } from './Progress';
import { QueryMenu } from './QueryMenu';
import { useSessionGuard } from './questions';
import { SaveButton } from './SaveButton';
import { SqlInput } from './SqlInput';
import { useServerActions } from './useServerActions';

/** Its session is that of one connection, so mount it anew for another. */
export function Editor({ connection, draft }: { connection?: Connection; draft: Draft }) {
  const { t } = useTranslation();
  const { query, isSaved, canChangeConnection } = useWatched(draft.state);
  const code = useCodeText(draft.text, (text) => draft.setText(text));
  const { session, state, runAction, planAction } = useServerActions(connection?.id, code);
  const chooseConnection = useChooseConnection();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible) && code.isEditing;
  const [isSqlHidden, setIsSqlHidden] = useState(false);
  const isDraftAtRisk = useWatched(draft.problem) !== undefined && !isSaved && !code.isBlank;
  const isBusy = state.activity !== 'idle';
  const canLeaveSession = !isBusy && !state.inTransaction;
  useSessionGuard(state);
  useDiscardGuard(isDraftAtRisk);

  const connectionAction = {
    icon: Database,
    label: t('queries.connection.choose'),
    onPress: async () => {
      code.setIsEditing(false);
      const chosenId = await chooseConnection(connection?.id);
      if (chosenId) draft.setConnection(chosenId);
    },
  };

  const mainAction = connection ? runAction : connectionAction;

  const goToLine = (line: number) => {
    setIsSqlHidden(false);
    code.moveCursor(startOfLine(code.text, line));
  };

  const insertName = (name: string) => {
    setIsSqlHidden(false);
    code.insert(name);
  };

  const appendSql = (sql: string) => {
    setIsSqlHidden(false);
    code.insert(code.isBlank ? sql : `\n\n${sql}`, { start: code.text.trimEnd().length, end: code.text.length });
  };

  const assistantAction = useAssistantAction(connection?.id, appendSql);
  const resizeButton = (
    <IconButton
      icon={isSqlHidden ? Minimize : Maximize}
      color="textMuted"
      label={t(isSqlHidden ? 'editor.showSql' : 'editor.hideSql')}
      onPress={() => setIsSqlHidden(!isSqlHidden)}
    />
  );

  const [title, ...details] = [
    canChangeConnection && (query?.title ?? t('queries.add')),
    connection?.name ?? t('queries.noConnection'),
    state.database ?? connection?.database,
    query && !isSaved && t('queries.unsaved.mark'),
  ].flatMap((part) => part || []);

  const actions = (
    <>
      {connection && <StructureButton connectionId={connection.id} onPick={insertName} />}
      <QueryMenu
        draft={draft}
        code={code}
        assistantAction={assistantAction}
        connectionAction={canLeaveSession ? connectionAction : undefined}
      />
    </>
  );

  const footer = !isTyping && !isSqlHidden && (
    <>
      <SaveButton draft={draft} isBlank={code.isBlank} />
      {connection && <Button {...planAction} />}
      <Button grow kind="primary" {...mainAction} />
    </>
  );

  return (
    <CatalogDatabase value={state.database === connection?.database ? undefined : state.database}>
      <Screen title={title} subtitle={details.join(' · ')} actions={actions} footer={footer}>
        {!isTyping && !state.loss && connection && (
          <LinkNotice connectionId={connection.id} shownError={state.run?.failure} />
        )}
        {!isTyping && state.loss && <LossNotice loss={state.loss} onAccept={() => session.acceptLoss()} />}
        <DraftNotice draft={draft} />
        {state.inTransaction && <TransactionMark />}
        <Pane share={code.isEditing ? 2 : 1} folded={isSqlHidden}>
          <SqlInput
            connectionId={connection?.id}
            code={code}
            notice={isTyping && <FirstError run={state.run} />}
            keyAction={isTyping && <RunKey {...mainAction} />}
          />
        </Pane>
        <Pane share={2.6} folded={isTyping || !(isBusy || state.run)}>
          {state.activity !== 'idle' && <Progress session={session} activity={state.activity} />}
          {!isBusy && state.run && (
            <Results
              run={state.run}
              actions={(set) => (
                <>
                  <ChartThisButton set={set} state={state} draft={draft} />
                  <ExportResultButton set={set} />
                </>
              )}
              corner={resizeButton}
              onPressLine={goToLine}
            />
          )}
        </Pane>
      </Screen>
    </CatalogDatabase>
  );
}
