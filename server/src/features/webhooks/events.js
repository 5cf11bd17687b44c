export async function emitWebhookEvent(_context, _db, _event) {}
