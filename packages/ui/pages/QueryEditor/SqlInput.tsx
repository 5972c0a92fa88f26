import { CodeInput } from '@ui/modules/CodeInput';
import type { CodeText } from '@ui/modules/CodeInput/useCodeText';
import { useVocabulary } from '@ui/service/completion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompletionRow } from './CompletionRow';

const SQL_SYMBOLS = [...`*',=()._<>%;@[]-+/#!`];
/** It is never connected, which leaves completion with the keywords. */
const NO_CONNECTION = '';

interface Props {
  connectionId?: string;
  code: CodeText;
  /** Above the suggestions. */
  notice: ReactNode;
  keyAction: ReactNode;
}

export function SqlInput({ connectionId = NO_CONNECTION, code, notice, keyAction }: Props) {
  const { t } = useTranslation();
  const vocabulary = useVocabulary(connectionId, code.isEditing);
  return (
    <CodeInput
      code={code}
      label={t('editor.sql')}
      placeholder={t('editor.placeholder')}
      symbols={SQL_SYMBOLS}
      keyAction={keyAction}
      accessory={
        <>
          {notice}
          <CompletionRow connectionId={connectionId} vocabulary={vocabulary} code={code} />
        </>
      }
    />
  );
}
