import type { Index, TableInfo } from '@core/services/admin/info/readTableInfo';
import type { ForeignKey } from '@core/services/catalog/tableDescription';
import { formatCount } from '@core/values/formatCount';
import { Banner } from '@ui/components/Banner';
import { Row } from '@ui/components/Row';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { Report, type ReportPart } from '@ui/modules/Report';
import { factRows } from '@ui/modules/Report/factRows';
import { catalogWords, dotted, sizeWords, toTheSecond } from '@ui/modules/Report/words';
import type { PageProps } from '@ui/router/routes';
import { useTableInfo } from '@ui/service/admin';
import { useTranslation } from 'react-i18next';

export function TableInfoPage({ route }: PageProps<'TableInfo'>) {
  const { connectionId, schema, name } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.info' });
  const query = useTableInfo(connectionId, { schema, name });

  const kindOf = ({ type, isPrimary, isUnique }: Index) =>
    dotted(catalogWords(type), isPrimary ? t('primaryKey') : isUnique && t('unique'));

  function storagePart({ storage, storageRefusal, isView }: TableInfo): ReportPart {
    if (storageRefusal) return { notice: <Banner tone="warning" title={t('sizeRefused')} message={storageRefusal} /> };
    if (storage?.rowCount === undefined) return { whenEmpty: t(isView ? 'viewHasNoSize' : 'tableHasNoSize') };
    return {
      rows: factRows([
        [t('rows'), formatCount(storage.rowCount)],
        [t('size'), sizeWords(storage)],
      ]),
    };
  }

  const partsOf = (info: TableInfo): ReportPart[] => [
    { title: t('storage'), ...storagePart(info) },
    {
      title: t('dates'),
      rows: factRows([
        [t('created'), toTheSecond(info.createdAt)],
        [t('altered'), toTheSecond(info.alteredAt)],
      ]),
    },
    {
      title: t('indexes'),
      whenEmpty: t('none'),
      rows: info.indexes.map((index) => (
        <DefinitionRow key={index.name} {...index} detail={kindOf(index)} definition={defineIndex(index)} />
      )),
    },
    {
      title: t('foreignKeys'),
      whenEmpty: t('none'),
      rows: info.foreignKeys.map((key) => <DefinitionRow key={key.name} {...key} definition={defineForeignKey(key)} />),
    },
    {
      title: t('triggers'),
      whenEmpty: t('none'),
      rows: info.triggers.map((trigger) => (
        <DefinitionRow key={trigger.name} {...trigger} definition={`${trigger.timing} ${trigger.events.join(', ')}`} />
      )),
    },
  ];

  const subtitle = `${schema}.${name}`;
  return <Report connectionId={connectionId} title={t('title')} subtitle={subtitle} query={query} partsOf={partsOf} />;
}

function DefinitionRow(props: { name: string; detail?: string; definition: string; isDisabled?: boolean }) {
  const { t } = useTranslation();
  return (
    <Row title={props.name} detail={props.detail}>
      <Text variant="mono" color="textMuted" selectable>
        {props.definition}
      </Text>
      {props.isDisabled && <Tag tone="warning" label={t('admin.disabled')} />}
    </Row>
  );
}

/** A columnstore index has no keys, and the catalog calls all its columns included. */
function defineIndex({ keys, included, filter }: Index): string {
  const lists = [keys, included].filter((columns) => columns.length > 0).map((columns) => `(${columns.join(', ')})`);
  return lists.join(' INCLUDE ') + (filter ? ` WHERE ${filter}` : '');
}

function defineForeignKey({ columns, referenced, referencedColumns }: ForeignKey): string {
  return `(${columns.join(', ')}) REFERENCES ${referenced.schema}.${referenced.name} (${referencedColumns.join(', ')})`;
}
