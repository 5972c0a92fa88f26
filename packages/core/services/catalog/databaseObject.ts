export interface ObjectName {
  schema: string;
  name: string;
}

export type ObjectKind = 'table' | 'view' | 'scalarFunction' | 'tableFunction' | 'procedure';

export interface DatabaseObject extends ObjectName {
  kind: ObjectKind;
}

export function hasRows({ kind }: DatabaseObject): boolean {
  return kind === 'table' || kind === 'view';
}
