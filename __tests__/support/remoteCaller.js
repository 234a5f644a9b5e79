// Calls a function on the emulator as a user on another phone, while the app under test keeps its account.
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../../dev/addresses.js';

const ports = getPorts(Number(process.env.PORT_OFFSET ?? 0));
const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo-key`;

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function callFunctionAs({ email, password }, name, data) {
  const { idToken } = await postJson(SIGN_IN_URL, { email, password, returnSecureToken: true });
  const functionUrl = `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`;
  return (await postJson(functionUrl, { data }, { Authorization: `Bearer ${idToken}` })).result;
}
