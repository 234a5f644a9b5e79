export function createAccountFunctions() {
  return {};
}
