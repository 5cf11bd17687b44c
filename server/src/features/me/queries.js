export async function updatePreferences(db, personId, {language, mutedCategories}) {
  await db.execute(
    `UPDATE people
     SET language = coalesce($2, language), muted_categories = coalesce($3, muted_categories)
     WHERE id = $1`,
    [personId, language, mutedCategories],
  );
}
