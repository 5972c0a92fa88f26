import type { DatabaseInfo } from '@core/services/admin/info/databaseInfo';
import { Row } from '@ui/components/Row';
import { Report, type ReportPart } from '@ui/modules/Report';
import { factRows } from '@ui/modules/Report/factRows';
import { catalogWords, dotted, sizeWords } from '@ui/modules/Report/words';
import type { PageProps } from '@ui/router/routes';
import { useDatabaseInfo } from '@ui/service/admin';
import { useTranslation } from 'react-i18next';

export function DatabaseInfoPage({ route }: PageProps<'DatabaseInfo'>) {
  const { connectionId } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.info' });
  const query = useDatabaseInfo(connectionId);

  const partsOf = (info: DatabaseInfo): ReportPart[] => [
    {
      title: t('server'),
      rows: factRows([
        [t('version'), info.version],
        [t('edition'), info.edition],
      ]),
    },
    {
      title: t('database'),
      rows: factRows([
        [t('name'), info.name],
        [t('state'), catalogWords(info.state)],
        [t('recoveryModel'), catalogWords(info.recoveryModel)],
        [t('compatibilityLevel'), info.compatibilityLevel],
        [t('collation'), info.collation],
      ]),
    },
    {
      title: t('files'),
      whenEmpty: t('noFiles'),
      rows: info.files.map((file) => (
        <Row key={file.name} title={file.name} detail={dotted(catalogWords(file.type), sizeWords(file))} />
      )),
    },
  ];

  return <Report connectionId={connectionId} title={t('title')} query={query} partsOf={partsOf} />;
}
