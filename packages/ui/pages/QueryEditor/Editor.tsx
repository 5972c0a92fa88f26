import type { Connection } from '@core/services/connections/connection';
import type { Draft } from '@core/services/editor/Draft';
import { startOfLine } from '@core/tsql/lines';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { Screen } from '@ui/components/Screen/Screen';
import { useWatched } from '@ui/hooks/useWatched';
import { useChooseConnection } from '@ui/modules/ChooseConnection';
import { CodeInput } from '@ui/modules/CodeInput';
import { RunKey } from '@ui/modules/CodeInput/RunKey';
import { useCodeText } from '@ui/modules/CodeInput/useCodeText';
import { LinkNotice } from '@ui/modules/LinkNotice';
import { Results } from '@ui/modules/Results';
import { StructureButton } from '@ui/modules/StructurePanel';
import { useEditorSession } from '@ui/service/editor';
import Database from 'lucide-react-native/icons/database';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ChartThisButton } from './ChartThisButton';
import { RevertButton, SaveButton } from './DraftButtons';
import { DraftNotice, FirstError, LossNotice, TransactionMark } from './notices';
import { Pane } from './Pane';
import { Progress } from './Progress';
import { useConfirmNewSession, useLeaveGuard } from './questions';

const SQL_SYMBOLS = [...`*',=()._<>%;@[]-+/#!`];

/** Its session is that of one connection, so mount it anew for another. */
export function Editor({ connection, draft }: { connection?: Connection; draft: Draft }) {
  const { t } = useTranslation();
  const { query, isSaved, canChangeConnection } = useWatched(draft.state);
  const { session, state, run } = useEditorSession(connection?.id);
  const code = useCodeText(draft.text, (text) => draft.setText(text));
  const confirmNewSession = useConfirmNewSession();
  const chooseConnection = useChooseConnection();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible) && code.isEditing;
  const [isSqlHidden, setIsSqlHidden] = useState(false);
  const isBusy = state.activity !== 'idle';
  const isBlank = !/\S/.test(code.text);
  const canLeaveSession = !isBusy && !state.inTransaction;
  useLeaveGuard(state);

  const connectionAction = {
    icon: Database,
    label: t('queries.connection.choose'),
    onPress: async () => {
      code.setIsEditing(false);
      const chosenId = await chooseConnection(connection?.id);
      if (chosenId) draft.setConnection(chosenId);
    },
  };

  const runAction = {
    icon: Play,
    label: t(code.hasSelection ? 'editor.runSelection' : 'editor.run'),
    disabled: isBusy || isBlank,
    onPress: async () => {
      code.setIsEditing(false);
      if (state.loss) {
        if (!(await confirmNewSession(state.loss))) return;
        session.acceptLoss();
      }
      run({ text: code.text, selection: code.selection });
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
    query && !isSaved && t('queries.unsaved.mark'),
    connection?.name ?? t('queries.noConnection'),
    state.database ?? connection?.database,
  ].flatMap((part) => part || []);

  const actions = (
    <>
      {canLeaveSession && <RevertButton draft={draft} code={code} />}
      {canLeaveSession && connection && canChangeConnection && <IconButton outlined {...connectionAction} />}
      {connection && <StructureButton connectionId={connection.id} onPick={insertName} />}
    </>
  );

  const footer = !isTyping && !isSqlHidden && (
    <>
      <SaveButton draft={draft} isBlank={isBlank} />
      <Button grow kind="primary" {...mainAction} />
    </>
  );

  return (
    <Screen title={title} subtitle={details.join(' · ')} actions={actions} footer={footer}>
      {!isTyping && !state.loss && connection && <LinkNotice connectionId={connection.id} />}
      {!isTyping && state.loss && <LossNotice loss={state.loss} onAccept={() => session.acceptLoss()} />}
      <DraftNotice draft={draft} />
      {state.inTransaction && <TransactionMark />}
      <Pane share={code.isEditing ? 2 : 1} folded={isSqlHidden}>
        <CodeInput
          code={code}
          label={t('editor.sql')}
          placeholder={t('editor.placeholder')}
          symbols={SQL_SYMBOLS}
          accessory={isTyping && <FirstError run={state.run} />}
          keyAction={isTyping && <RunKey {...mainAction} />}
        />
      </Pane>
      <Pane share={2.6} folded={isTyping || !(isBusy || state.run)}>
        {state.activity !== 'idle' && <Progress session={session} activity={state.activity} />}
        {!isBusy && state.run && (
          <Results
            run={state.run}
            actions={(set) => <ChartThisButton set={set} state={state} draft={draft} />}
            corner={resizeButton}
            onPressLine={goToLine}
          />
        )}
      </Pane>
    </Screen>
  );
}
