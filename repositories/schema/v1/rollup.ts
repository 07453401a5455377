interface Rollup {
  /** The table of totals, whose primary key is `scope` and `keys`. */
  totals: string;
  source: string;
  /** Columns that have the same name in both tables. */
  keys: string[];
  /** What one source row adds to each total. `$` stands for the row. The first counts the rows. */
  sums: Record<string, string>;
  /** Which source rows count. */
  when: string;
  /** The source's columns that can change any of the above. */
  watches: string[];
  /** A deleted row stays in the totals of all protocols together. */
  outlivesRows?: boolean;
}

/** Triggers that keep totals, for the row's protocol and for all, equal to a GROUP BY over the source. */
export function rollupTriggers({ totals, source, keys, sums, when, watches, outlivesRows }: Rollup): string {
  const columns = Object.keys(sums);
  const of = (row: string, expression: string) => `(${expression.replaceAll('$', row)})`;
  const add = `
    INSERT INTO ${totals} (scope, ${keys.join()}, ${columns.join()})
    SELECT column1, ${keys.map((key) => `new.${key}`).join()},
      ${Object.values(sums)
        .map((sum) => of('new', sum))
        .join()}
    FROM (VALUES (''), (new.protocolId)) WHERE ${of('new', when)}
    ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = ${column} + excluded.${column}`).join()};`;
  const subtract = (scopes: string) => {
    const rows = `scope IN (${scopes}) AND ${keys.map((key) => `${key} = old.${key}`).join(' AND ')}`;
    const less = Object.entries(sums).map(([column, sum]) => `${column} = ${column} - ${of('old', sum)}`);
    return `
      UPDATE ${totals} SET ${less.join()} WHERE ${rows} AND ${of('old', when)};
      DELETE FROM ${totals} WHERE ${rows} AND ${columns[0]} = 0;`;
  };
  const both = `'', old.protocolId`;
  return `
CREATE TRIGGER ${totals}OnInsert AFTER INSERT ON ${source} BEGIN ${add} END;
CREATE TRIGGER ${totals}OnUpdate AFTER UPDATE OF protocolId, ${watches.join()} ON ${source}
BEGIN ${subtract(both)} ${add} END;
CREATE TRIGGER ${totals}OnDelete AFTER DELETE ON ${source}
BEGIN ${subtract(outlivesRows ? 'old.protocolId' : both)} END;`;
}
