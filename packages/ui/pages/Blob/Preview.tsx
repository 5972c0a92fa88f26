import { type BlobFormat, formatOf } from '@core/services/blobs/formatOf';
import { HEX_PAGES, TEXT_PAGES } from '@core/services/blobs/pages';
import { formatCount } from '@core/values/formatCount';
import { formatSize } from '@core/values/formatSize';
import { Block } from '@ui/components/Block';
import { Segmented } from '@ui/components/Segmented';
import { Text } from '@ui/components/Text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pages } from './Pages';
import { Picture } from './Picture';

type BlobView = 'image' | 'text' | 'hex';

/** A value opens in the first view of its kind. */
const VIEWS: Record<BlobFormat['kind'], BlobView[]> = {
  image: ['image', 'hex'],
  text: ['text', 'hex'],
  other: ['hex', 'text'],
};

export function Preview({ bytes, column }: { bytes: Uint8Array; column: string }) {
  const { t } = useTranslation();
  const views = VIEWS[formatOf(bytes).kind];
  const [view, setView] = useState(views[0]);
  const size = formatSize(bytes.length);

  return (
    <>
      <Block>
        <Text variant="caption" color="textMuted">
          {bytes.length < 1024 ? size : t('blob.exactSize', { size, amount: formatCount(bytes.length) })}
        </Text>
        <Segmented<BlobView>
          label={t('blob.views.label')}
          options={views.map((value) => ({ value, label: t(`blob.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Block>
      {view === 'image' && <Picture bytes={bytes} column={column} />}
      {view === 'text' && <Pages bytes={bytes} paging={TEXT_PAGES} />}
      {view === 'hex' && <Pages bytes={bytes} paging={HEX_PAGES} keepsLines />}
    </>
  );
}
