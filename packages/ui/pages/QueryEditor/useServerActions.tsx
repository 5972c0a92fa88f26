import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import type { CodeText } from '@ui/modules/CodeInput/useCodeText';
import { useEditorSession } from '@ui/service/editor';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { PlanSheet } from './plan/PlanSheet';
import { useConfirmNewSession } from './questions';

/** The editor's session, and the buttons that send text to it. */
export function useServerActions(connectionId: string | undefined, code: CodeText) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const confirmNewSession = useConfirmNewSession();
  const { session, state, run, plan } = useEditorSession(connectionId);
  const typed = { text: code.text, selection: code.selection };
  const disabled = state.activity !== 'idle' || code.isBlank;

  async function send(request: () => void) {
    code.setIsEditing(false);
    if (state.loss) {
      if (!(await confirmNewSession(state.loss))) return;
      session.acceptLoss();
    }
    request();
  }

  const showPlan = () =>
    plan(typed, { onSuccess: (statements) => statements && openSheet(() => <PlanSheet statements={statements} />) });

  // The longer label leaves a small phone no room for the icon.
  const runFace = code.hasSelection ? { label: t('editor.runSelection') } : { label: t('editor.run'), icon: Play };
  return {
    session,
    state,
    runAction: { ...runFace, disabled, onPress: () => send(() => run(typed)) },
    planAction: { label: t('plan.show'), disabled, onPress: () => send(showPlan) },
  };
}
