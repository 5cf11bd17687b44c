export async function updateVisitorProfile(db, personId, {name, phone, company}) {
  await db.execute(
    `UPDATE people SET kind = 'visitor', name = $2, phone = $3, company = $4 WHERE id = $1`,
    [personId, name, phone, company],
  );
}
