/** The server's environment variables for a test. Port 0 picks a free port. */
export function buildTestEnvironment(databaseUrl, overrides) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://127.0.0.1:0',
    MAIL_FROM: 'Portico <portico@example.test>',
    APP_SECRET: 'test-secret-of-at-least-32-characters',
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    ...overrides,
  };
}
