export function runJob(context, {name, data}) {
  const definitions = context.features.flatMap(feature => feature.jobs ?? []);
  return definitions.find(definition => definition.name === name).run(context, data);
}

/** Runs and removes every queued job, ignoring its delay. A failing job fails the test. */
export async function runQueuedJobs(context) {
  const jobs = await context.database.queryRows(
    `WITH deleted AS (DELETE FROM pgboss.job RETURNING name, data, created_on)
     SELECT name, data FROM deleted ORDER BY created_on`,
  );
  for (const job of jobs) await runJob(context, job);
}
