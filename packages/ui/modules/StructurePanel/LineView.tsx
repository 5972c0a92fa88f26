import { messageOf } from '@core/ports/errors';
import { type DatabaseObject, hasRows, type ObjectKind, type ObjectName } from '@core/services/catalog/databaseObject';
import type { Branch } from '@core/services/catalog/objectTree';
import { declarationOf } from '@core/services/catalog/tableDescription';
import { quoteName } from '@core/tsql/quoteName';
import { formatCount } from '@core/values/formatCount';
import { counted } from '@ui/assets/i18n/counted';
import { type Glyph, Icon } from '@ui/components/Icon';
import { IconButton } from '@ui/components/IconButton';
import { shortenName } from '@ui/components/shortenName';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SquareFunction from 'lucide-react-native/icons/square-function';
import Table from 'lucide-react-native/icons/table-2';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineFrame } from './LineFrame';
import type { Line } from './useTree';

const DEPTHS = { schema: 0, folder: 1, object: 2.5, column: 4.25 };

/** About what two lines hold on a small phone, with and without a button beside them. */
const NAME_LENGTHS = { alone: 44, besideButton: 34 };

const ICONS: Record<ObjectKind, Glyph> = {
  table: Table,
  view: Eye,
  scalarFunction: SquareFunction,
  tableFunction: SquareFunction,
  procedure: ScrollText,
};

interface Props<Type extends Line['type'] = Line['type']> {
  line: Extract<Line, { type: Type }>;
  actions: {
    toggleBranch(branch: Branch): void;
    toggleColumns(table: ObjectName): void;
    showsColumns(table: ObjectName): boolean;
    onOpen?(object: DatabaseObject): void;
    onPick?(quotedName: string): void;
  };
}

export function LineView({ line, actions }: Props) {
  switch (line.type) {
    case 'schema':
    case 'folder':
      return <BranchView line={line} actions={actions} />;
    case 'object':
      return <ObjectView line={line} actions={actions} />;
    case 'column':
      return <ColumnView line={line} actions={actions} />;
    default:
      return <NoColumnsYet line={line} />;
  }
}

function Fold({ isOpen }: { isOpen: boolean }) {
  return <Icon glyph={isOpen ? ChevronDown : ChevronRight} color="textMuted" size={16} />;
}

function PickButton({ name, onPress }: { name: string; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton icon={TextCursorInput} color="accent" label={t('catalog.panel.insert', { name })} onPress={onPress} />
  );
}

function BranchView({ line, actions }: Props<'schema' | 'folder'>) {
  const { t } = useTranslation();
  const isSchema = line.type === 'schema';
  const title = isSchema ? line.name : t(`catalog.folders.${line.folder}`);
  const name = isSchema ? t('catalog.schema', { name: title }) : title;
  return (
    <LineFrame
      depth={DEPTHS[line.type]}
      label={t('catalog.branch', { name, ...counted(line.count) })}
      isOpen={line.isOpen}
      onPress={() => actions.toggleBranch(line)}
    >
      <Fold isOpen={line.isOpen} />
      <Text
        variant={isSchema ? 'strong' : 'label'}
        color={isSchema ? 'text' : 'accent'}
        numberOfLines={2}
        style={styles.fill}
      >
        {title}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatCount(line.count)}
      </Text>
    </LineFrame>
  );
}

function ObjectView({ line: { key, object }, actions }: Props<'object'>) {
  const { onOpen, onPick } = actions;
  const frame = {
    depth: DEPTHS.object,
    label: object.name,
    trailing: onPick && <PickButton name={object.name} onPress={() => onPick(key)} />,
  };
  const content = (
    <>
      <Icon glyph={ICONS[object.kind]} color="textMuted" />
      <Text numberOfLines={2} style={styles.fill}>
        {shortenName(object.name, onPick ? NAME_LENGTHS.besideButton : NAME_LENGTHS.alone)}
      </Text>
    </>
  );

  if (!hasRows(object) && !onOpen) return <LineFrame {...frame}>{content}</LineFrame>;
  const isOpen = actions.showsColumns(object);
  return (
    <LineFrame
      {...frame}
      isOpen={onOpen ? undefined : isOpen}
      onPress={() => (onOpen ?? actions.toggleColumns)(object)}
    >
      {content}
      <Fold isOpen={isOpen} />
    </LineFrame>
  );
}

function ColumnView({ line: { column, isInKey }, actions: { onPick } }: Props<'column'>) {
  const { t } = useTranslation();
  return (
    <LineFrame
      depth={DEPTHS.column}
      trailing={onPick && <PickButton name={column.name} onPress={() => onPick(quoteName(column.name))} />}
    >
      <View style={styles.fill}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {column.name}
        </Text>
        <Text variant="mono" color="textMuted" numberOfLines={1}>
          {declarationOf(column)}
        </Text>
      </View>
      {isInKey && (
        <View>
          <Tag label={t('catalog.panel.key')} />
        </View>
      )}
    </LineFrame>
  );
}

function NoColumnsYet({ line }: Pick<Props<'loading' | 'failure'>, 'line'>) {
  const { t } = useTranslation();
  const hasFailed = line.type === 'failure';
  return (
    <LineFrame depth={DEPTHS.column} onPress={hasFailed ? line.retry : undefined}>
      <Text variant="caption" color={hasFailed ? 'danger' : 'textMuted'} numberOfLines={2} style={styles.fill}>
        {hasFailed ? messageOf(line.error) : t('common.loading')}
      </Text>
      {hasFailed && (
        <Text variant="label" color="accent">
          {t('common.tryAgain')}
        </Text>
      )}
    </LineFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
});
