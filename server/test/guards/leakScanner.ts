/** Copies every row version of every table, the job queue included, so that rows deleted later are scanned too. */
const RECORD_ROW_HISTORY_SQL = `
  create schema leak_scan;
  create table leak_scan.row_history (source text, content text);
  create function leak_scan.record_row() returns trigger language plpgsql set bytea_output = 'escape' as $$
  begin
    insert into leak_scan.row_history values (tg_table_schema || '.' || tg_table_name, to_json(new));
    return null;
  end $$;
  do $$
  declare target record;
  begin
    for target in select * from pg_tables where schemaname in ('public', 'graphile_worker') loop
      execute format(
        'create trigger record_row after insert or update on %I.%I for each row execute function leak_scan.record_row()',
        target.schemaname, target.tablename);
    end loop;
  end $$`;

/** A six-digit code must stand alone, because hashes, ids and timestamps contain such runs by chance. */
function containsSecret(content, secret) {
  if (!content.includes(secret)) return false;
  return !/^\d{6}$/.test(secret) || new RegExp(`(?<![\\w.-])${secret}(?![\\w-])`).test(content);
}

export async function startLeakScanner(world) {
  await world.ctx.pool.query(RECORD_ROW_HISTORY_SQL);

  /** Returns "source: secret" for each table or log that has held one of `secrets`. */
  async function findLeaks(secrets) {
    await world.finishJobs();
    const { rows } = await world.ctx.pool.query('select source, content from leak_scan.row_history');
    const entries = [...rows, ...world.logLines.map((content) => ({ source: 'log', content }))];
    const leaks = entries.flatMap(({ source, content }) =>
      secrets.filter((secret) => containsSecret(content, secret)).map((secret) => `${source}: ${secret}`),
    );
    return [...new Set(leaks)];
  }

  return { findLeaks };
}
