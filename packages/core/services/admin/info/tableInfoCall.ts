import type { SqlCall } from '@core/ports/sqlClient';
import type { ObjectName } from '@core/services/catalog/databaseObject';
import { FOREIGN_KEYS, OBJECT } from '@core/services/catalog/describeRequest';
import { objectParameters } from '@core/services/catalog/parameters';
import { partlyOptionalCall } from '../calls';

const DATES = `
  SELECT o.create_date, o.modify_date FROM sys.objects AS o WHERE o.object_id = @id;`;

// Index 0 is the heap. A partitioned index also lists its partitioning column, which its author did not name.
const INDEXES = `
  SELECT i.name, i.type_desc, i.is_primary_key, i.is_unique, i.is_disabled, i.filter_definition,
         c.name AS column_name, ic.is_descending_key, ic.is_included_column
  FROM sys.indexes AS i
  LEFT JOIN sys.index_columns AS ic
    ON ic.object_id = i.object_id AND ic.index_id = i.index_id
   AND (ic.key_ordinal > 0 OR ic.is_included_column = 1 OR ic.partition_ordinal = 0)
  LEFT JOIN sys.columns AS c ON c.object_id = ic.object_id AND c.column_id = ic.column_id
  WHERE i.object_id = @id AND i.index_id > 0 AND i.is_hypothetical = 0
  ORDER BY i.index_id, ic.key_ordinal, ic.index_column_id;`;

const TRIGGERS = `
  SELECT t.name, t.is_disabled, t.is_instead_of_trigger, e.type_desc AS event_name
  FROM sys.triggers AS t
  LEFT JOIN sys.trigger_events AS e ON e.object_id = t.object_id
  WHERE t.parent_id = @id
  ORDER BY t.name, e.type;`;

// Unlike sys.dm_db_partition_stats, these views take no right. They count nothing of a memory-optimized table.
const STORAGE = `
  SELECT (SELECT SUM(b.rows) FROM sys.partitions AS b WHERE b.object_id = @id AND b.index_id IN (0, 1)) AS row_count,
         SUM(a.total_pages) AS total_pages, SUM(a.used_pages) AS used_pages
  FROM sys.partitions AS p
  JOIN sys.allocation_units AS a
    ON (a.type IN (1, 3) AND a.container_id = p.hobt_id) OR (a.type = 2 AND a.container_id = p.partition_id)
  WHERE p.object_id = @id
  HAVING COALESCE(OBJECTPROPERTY(@id, 'TableIsMemoryOptimized'), 0) = 0;`;

/** A load or a rebuild can hold a lock on the counts for hours, and the rest is worth showing meanwhile. */
export function tableInfoCall(table: ObjectName): SqlCall {
  const required = [OBJECT, DATES, INDEXES, FOREIGN_KEYS, TRIGGERS];
  return partlyOptionalCall(
    { required, optional: [STORAGE], passedOn: ["N'@id int'", '@id'] },
    objectParameters(table),
  );
}
