import type { Draft } from '@core/services/editor/Draft';
import { startOfLine } from '@core/tsql/lines';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { Screen } from '@ui/components/Screen/Screen';
import { CodeInput } from '@ui/modules/CodeInput';
import { RunKey } from '@ui/modules/CodeInput/RunKey';
import { useCodeText } from '@ui/modules/CodeInput/useCodeText';
import { LinkNotice } from '@ui/modules/LinkNotice';
import { Results } from '@ui/modules/Results';
import { useConnection } from '@ui/service/connections';
import { useEditorSession } from '@ui/service/editor';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { DraftNotice, FirstError, LossNotice, TransactionMark } from './notices';
import { Pane } from './Pane';
import { Progress } from './Progress';
import { useConfirmNewSession, useLeaveGuard } from './questions';

const SQL_SYMBOLS = [...`*',=()._<>%;@[]-+/#!`];

export function Editor({ connectionId, draft }: { connectionId: string; draft: Draft }) {
  const { t } = useTranslation();
  const connection = useConnection(connectionId).data;
  const { session, state, run } = useEditorSession(connectionId);
  const code = useCodeText(draft.text, (text) => draft.save(text));
  const confirmNewSession = useConfirmNewSession();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible) && code.isEditing;
  const [isSqlHidden, setIsSqlHidden] = useState(false);
  const isBusy = state.activity !== 'idle';
  useLeaveGuard(state);

  const runAction = {
    label: t(code.hasSelection ? 'editor.runSelection' : 'editor.run'),
    disabled: isBusy || !/\S/.test(code.text),
    onPress: async () => {
      code.setIsEditing(false);
      if (state.loss) {
        if (!(await confirmNewSession(state.loss))) return;
        session.acceptLoss();
      }
      run({ text: code.text, selection: code.selection });
    },
  };

  const goToLine = (line: number) => {
    setIsSqlHidden(false);
    code.moveCursor(startOfLine(code.text, line));
  };

  const resizeButton = (
    <IconButton
      icon={isSqlHidden ? Minimize : Maximize}
      color="textMuted"
      label={t(isSqlHidden ? 'editor.showSql' : 'editor.hideSql')}
      onPress={() => setIsSqlHidden(!isSqlHidden)}
    />
  );

  return (
    <Screen
      title={connection?.name ?? t('editor.title')}
      subtitle={state.database ?? connection?.database}
      footer={!isTyping && !isSqlHidden && <Button grow kind="primary" icon={Play} {...runAction} />}
    >
      {!isTyping && !state.loss && <LinkNotice connectionId={connectionId} />}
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
          keyAction={isTyping && <RunKey {...runAction} />}
        />
      </Pane>
      <Pane share={2.6} folded={isTyping || !(isBusy || state.run)}>
        {state.activity !== 'idle' && <Progress session={session} activity={state.activity} />}
        {!isBusy && state.run && <Results run={state.run} corner={resizeButton} onPressLine={goToLine} />}
      </Pane>
    </Screen>
  );
}
