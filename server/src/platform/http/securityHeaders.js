import helmet from 'helmet';

export function createSecurityHeaders({publicUrl}) {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        // The face detector and the QR scanner are WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // Mantine writes the theme's variables into a style element.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && {includeSubDomains: false},
  });
}
