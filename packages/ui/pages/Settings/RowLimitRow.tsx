import { rowLimitSchema } from '@core/services/settings/settings';
import { formatCount } from '@core/values/formatCount';
import { Row } from '@ui/components/Row';
import { useEditText } from '@ui/components/Sheet/useEditText';
import { useChangeSettings } from '@ui/service/settings';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useTranslation } from 'react-i18next';

export function RowLimitRow({ rowLimit }: { rowLimit: number }) {
  const { t } = useTranslation();
  const change = useChangeSettings();
  const editText = useEditText();

  const edit = () =>
    editText({
      title: t('settings.rowLimit.title'),
      label: t('settings.rowLimit.label'),
      hint: t('settings.rowLimit.hint'),
      inputMode: 'numeric',
      initial: String(rowLimit),
      check: (text) => rowLimitSchema.safeParse(Number(text)).error?.issues[0].message,
      save: (text) => change.mutateAsync({ rowLimit: Number(text) }),
    });

  return <Row icon={Rows3} title={t('settings.rowLimit.title')} value={formatCount(rowLimit)} onPress={edit} />;
}
