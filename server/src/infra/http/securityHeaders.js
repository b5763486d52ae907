import helmet from "@fastify/helmet";

const SELF = "'self'";
const NONE = "'none'";

/** Files that a person has picked or recorded are shown and read before they are uploaded. */
const SELF_OR_ON_DEVICE = [SELF, "data:", "blob:"];

const CONTENT_POLICY = {
  "default-src": [SELF],
  "script-src": [SELF],
  // react-native-web writes its styles into the page.
  "style-src": [SELF, "'unsafe-inline'"],
  "img-src": SELF_OR_ON_DEVICE,
  "media-src": SELF_OR_ON_DEVICE,
  "connect-src": SELF_OR_ON_DEVICE,
  "form-action": [SELF],
  "base-uri": [NONE],
  "object-src": [NONE],
  "frame-ancestors": [NONE],
};

const DEVICE_POLICY = "camera=(self), microphone=(self), geolocation=()";

export async function registerSecurityHeaders(app) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // A form posted under "no-referrer" loses its Origin, which sign-in checks.
    referrerPolicy: { policy: "same-origin" },
    // The operator's other hosts are not ours to decide for.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  app.addHook("onRequest", async (request, reply) => {
    reply.header("permissions-policy", DEVICE_POLICY);
  });
}
