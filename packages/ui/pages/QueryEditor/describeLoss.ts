import type { SessionLoss } from '@core/services/editor/ServerSession';
import type { TFunction } from 'i18next';

export function describeLoss({ outcomeUnknown, transaction, traces, database }: SessionLoss, t: TFunction): string {
  return [
    outcomeUnknown && t('editor.loss.outcomeUnknown'),
    transaction && t(outcomeUnknown ? 'editor.loss.transactionUnknown' : 'editor.loss.transaction'),
    ...traces.map((trace) => t(`editor.loss.${trace}`)),
    database && t('editor.loss.database', database),
  ]
    .filter(Boolean)
    .join(' ');
}
