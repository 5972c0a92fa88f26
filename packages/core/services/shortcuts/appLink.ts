export const NEW_QUERY_LINK = 'culvert://new-query';

export type LinkedKind = 'connection' | 'query' | 'chart';

/** Users' shortcuts hold these links, so their form must never change. */
export function linkTo(kind: LinkedKind, id: string): string {
  return `culvert://${kind}/${id}`;
}
