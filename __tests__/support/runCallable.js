// Runs a callable in this process, as Cloud Functions does once it has verified the ID token.

/** @param options.uid The caller, or undefined for a visitor. */
export function runCallable(
  callable,
  { uid, data = {}, rawBody = Buffer.from(JSON.stringify({ data })), signedInAt = Date.now() },
) {
  const auth = uid && { uid, token: { auth_time: Math.floor(signedInAt / 1000) } };
  return callable.run({ data, auth, rawRequest: { rawBody } });
}
