const REQUIRED_VARIABLES = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'APP_SECRET', 'PUBLIC_URL'];
const MIN_APP_SECRET_LENGTH = 32;

export class ConfigError extends Error {}

function readInteger(environment, name, {defaultValue, min, max}) {
  if (!environment[name]) return defaultValue;
  const value = Number(environment[name]);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new ConfigError(
      `${name} must be an integer from ${min} to ${max}, received ${environment[name]}`,
    );
  }
  return value;
}

function readUrl(environment, name, protocols) {
  const value = environment[name];
  if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol)) {
    // The value is omitted because it can hold a password.
    throw new ConfigError(`${name} must be a URL with the protocol ${protocols.join(' or ')}`);
  }
  return value;
}

export function readConfig(environment) {
  const missingNames = REQUIRED_VARIABLES.filter(name => !environment[name]);
  if (missingNames.length > 0) {
    throw new ConfigError(`Missing environment variables: ${missingNames.join(', ')}`);
  }
  if (environment.APP_SECRET.length < MIN_APP_SECRET_LENGTH) {
    throw new ConfigError(
      `APP_SECRET must have at least ${MIN_APP_SECRET_LENGTH} characters, received ${environment.APP_SECRET.length}`,
    );
  }
  return {
    databaseUrl: environment.DATABASE_URL,
    smtpUrl: readUrl(environment, 'SMTP_URL', ['smtp:', 'smtps:']),
    mailFrom: environment.MAIL_FROM,
    appSecret: environment.APP_SECRET,
    publicUrl: new URL(readUrl(environment, 'PUBLIC_URL', ['http:', 'https:'])).origin,
    host: environment.HOST || '127.0.0.1',
    port: readInteger(environment, 'PORT', {defaultValue: 3000, min: 0, max: 65535}),
    trustedProxyCount: readInteger(environment, 'TRUSTED_PROXY_COUNT', {
      defaultValue: 0,
      min: 0,
      max: 10,
    }),
    faceWorkerCount: readInteger(environment, 'FACE_WORKER_COUNT', {min: 1, max: 256}),
    allowPrivateWebhooks: environment.ALLOW_PRIVATE_WEBHOOKS === 'true',
    logLevel: environment.LOG_LEVEL || 'info',
  };
}
