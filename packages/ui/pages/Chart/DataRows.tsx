import type { ChartPlot } from '@core/chart/model';
import { Row } from '@ui/components/Row';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { ShareSheet } from './ShareSheet';
import { TableSheet } from './TableSheet';

/** The other forms that a drawn chart can take: a table, and a picture to share. */
export function DataRows(props: { title: string; plot: ChartPlot; fetchedAt: string }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const showTable = () => openSheet(() => <TableSheet plot={props.plot} />);
  const share = () => openSheet(() => <ShareSheet {...props} />);
  return (
    <>
      <Row icon={Table} title={t('charts.table.title')} onPress={showTable} />
      <Row icon={Share} title={t('charts.share.title')} onPress={share} />
    </>
  );
}
