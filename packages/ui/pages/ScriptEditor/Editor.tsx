import type { Connection } from '@core/services/connections/connection';
import type { Script } from '@core/services/scripts/ScriptService';
import { startOfLine } from '@core/tsql/lines';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { IconButton } from '@ui/components/IconButton';
import { Screen } from '@ui/components/Screen/Screen';
import { useDiscardGuard } from '@ui/hooks/useDiscardGuard';
import { useStopGuard } from '@ui/hooks/useStopGuard';
import { useChooseConnection } from '@ui/modules/ChooseConnection';
import { CodeInput } from '@ui/modules/CodeInput';
import { RunKey } from '@ui/modules/CodeInput/RunKey';
import { useCodeText } from '@ui/modules/CodeInput/useCodeText';
import { useNativeViews } from '@ui/nativeViews';
import { useChangeScript, useScriptRun } from '@ui/service/scripts';
import Database from 'lucide-react-native/icons/database';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Log } from './Log';

const JAVASCRIPT_SYMBOLS = [..."(){}';=.,`@[]$<>*+-!"];

/** The code is saved as it is typed, because a phone kills an app without notice. */
export function Editor({ script, connection }: { script: Script; connection?: Connection }) {
  const { t } = useTranslation();
  const { ScriptSandbox } = useNativeViews();
  const { run, state, start } = useScriptRun();
  const saveCode = useChangeScript(script.id, { showsOwnError: true });
  const saveConnection = useChangeScript(script.id);
  const code = useCodeText(script.code, (text) => saveCode.mutate({ code: text }));
  const chooseConnection = useChooseConnection();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible) && code.isEditing;
  const isBusy = state !== undefined && state.activity !== 'over';
  useStopGuard(state?.activity === 'running', t('scripts.leave'));
  useDiscardGuard(saveCode.isError);

  async function changeConnection() {
    code.setIsEditing(false);
    const connectionId = await chooseConnection(connection?.id);
    if (connectionId) saveConnection.mutate({ connectionId });
  }

  function runOn({ id }: Connection) {
    code.setIsEditing(false);
    start(id, code.text);
  }

  const connectionAction = { icon: Database, label: t('queries.connection.choose'), onPress: changeConnection };
  const mainAction = connection
    ? { icon: Play, label: t('editor.run'), disabled: isBusy || !code.text.trim(), onPress: () => runOn(connection) }
    : connectionAction;

  return (
    <Screen
      title={script.name}
      subtitle={[connection?.name ?? t('queries.noConnection'), connection?.database].filter(Boolean).join(' · ')}
      actions={connection && !isBusy && <IconButton outlined {...connectionAction} />}
      footer={!isTyping && <Button grow kind="primary" {...mainAction} />}
    >
      {saveCode.isError && (
        <Block>
          <ErrorBanner error={saveCode.error} />
        </Block>
      )}
      <CodeInput
        code={code}
        label={t('scripts.code')}
        placeholder={t('scripts.placeholder')}
        symbols={JAVASCRIPT_SYMBOLS}
        keyAction={isTyping && <RunKey {...mainAction} />}
      />
      {run && state && (isBusy || !isTyping) && (
        <Log
          state={state}
          onStop={() => run.stop()}
          onPressLine={(line) => code.moveCursor(startOfLine(code.text, line))}
        />
      )}
      {run && state?.activity === 'running' && <ScriptSandbox {...run.sandbox} />}
    </Screen>
  );
}
