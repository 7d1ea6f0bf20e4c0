/** Every row of every application and job-queue table, as text. */
export async function dumpDatabase({ pool }) {
  const { rows } = await pool.query(`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), false, false, '')::text as xml
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return rows.map(({ xml }) => xml).join('');
}
