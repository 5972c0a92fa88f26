import { callScript } from '@core/services/routines/callScript';
import { needsScript, type Routine } from '@core/services/routines/routine';
import { useNavigation } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import type { HeaderProps } from '@ui/components/Screen/Header';
import { Screen } from '@ui/components/Screen/Screen';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { Segmented } from '@ui/components/Segmented';
import { useCopy } from '@ui/hooks/useCopy';
import { useDiscardGuard } from '@ui/hooks/useDiscardGuard';
import { useStopGuard } from '@ui/hooks/useStopGuard';
import { LinkNotice } from '@ui/modules/LinkNotice';
import type { PageProps } from '@ui/router/routes';
import { useRoutineCall } from '@ui/service/routines';
import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallOutcome } from './CallOutcome';
import { Definition } from './Definition';
import { Parameters } from './Parameters';
import { useParameterForm } from './useParameterForm';

type Part = 'parameters' | 'definition' | 'result';

interface Props {
  header: HeaderProps;
  connectionId: string;
  routine: Routine;
}

export function RoutineScreen({ header, connectionId, routine }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<PageProps<'Routine'>['navigation']>();
  const copy = useCopy();
  const [part, setPart] = useState<Part>('parameters');
  const call = useRoutineCall(connectionId, routine);
  const form = useParameterForm(routine.parameters, (values) => {
    call.start(values);
    setPart('result');
  });
  useDiscardGuard(form.isDirty && call.isIdle);
  useStopGuard(call.isPending, t('routines.leave'));

  const parts: Part[] = call.isIdle ? ['parameters', 'definition'] : ['parameters', 'definition', 'result'];
  const options = parts.map((value) => ({ value, label: t(`routines.part.${value}`) }));
  const top = (
    <>
      <LinkNotice connectionId={connectionId} shownError={part === 'result' ? call.error : undefined} />
      <Block>
        <Segmented<Part> label={t('routines.show')} options={options} value={part} onChange={setPart} />
      </Block>
    </>
  );

  if (part === 'result') {
    return (
      <Screen {...header}>
        {top}
        <CallOutcome call={call} />
      </Screen>
    );
  }

  if (part === 'definition') {
    const { definition } = routine;
    const copyButton = 'text' in definition && (
      <Button grow icon={Copy} label={t('common.copy')} onPress={() => copy(definition.text)} />
    );
    return (
      <Screen {...header} footer={copyButton}>
        {top}
        <Definition definition={definition} />
      </Screen>
    );
  }

  const openScript = () => navigation.push('QueryEditor', { connectionId, sql: callScript(routine) });
  const mainAction = needsScript(routine)
    ? { icon: SquareTerminal, label: t('routines.script.open'), onPress: openScript }
    : { icon: Play, label: t('editor.run'), busy: call.isPending, onPress: form.submit };
  return (
    <ScrollScreen {...header} footer={<Button grow kind="primary" {...mainAction} />}>
      {top}
      <Parameters routine={routine} control={form.control} />
    </ScrollScreen>
  );
}
