// Operates the app in a Playwright page as a user would, by role and visible text.
import pWaitFor from 'p-wait-for';

const IDLE_DURATION_MS = 500;
const IDLE_TIMEOUT_MS = 45_000;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
];
// Empty, or only glyphs of an icon font.
const UNREADABLE_NAME_PATTERN = /^[\s\uE000-\uF8FF]*$/;
const ROLELESS_CONTROL_SELECTOR = 'div[tabindex="0"]:not([role], [aria-hidden="true"]):visible';

/** Returns a function that waits until no request is open and the text on screen has stopped changing. */
function createIdleWaiter(page) {
  const openRequests = new Set();
  page.on('request', (request) => openRequests.add(request));
  page.on('requestfinished', (request) => openRequests.delete(request));
  page.on('requestfailed', (request) => openRequests.delete(request));

  return function waitUntilIdle() {
    let previousText;
    let changedAt;
    async function isIdle() {
      const text = await page.evaluate(() => document.body.innerText);
      if (text !== previousText || openRequests.size > 0) changedAt = Date.now();
      previousText = text;
      return Date.now() - changedAt >= IDLE_DURATION_MS;
    }
    const message = `Requests or text changes continued for ${IDLE_TIMEOUT_MS} ms`;
    return pWaitFor(isIdle, { interval: 50, timeout: { milliseconds: IDLE_TIMEOUT_MS, message } });
  };
}

/** Returns the opening tag of each visible control that has no role or no accessible name. */
function listInaccessibleControls(page) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name: UNREADABLE_NAME_PATTERN }))
    .reduce((union, locator) => union.or(locator), page.locator(ROLELESS_CONTROL_SELECTOR))
    .evaluateAll((elements) =>
      elements.map((element) => element.cloneNode().outerHTML + element.textContent),
    );
}

export function createAppDriver(page) {
  const consoleErrors = [];
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error')
      consoleErrors.push(`${message.text()} (${message.location().url.split('?')[0]})`);
  });
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true }).first();

  /** Runs `callback(services, argument)` in the page, so it cannot use variables from its own file. */
  async function callServices(callback, argument) {
    const services = await page.evaluateHandle(() => window.wayside.services);
    return services.evaluate(callback, argument);
  }

  return {
    page,
    consoleErrors,
    callServices,
    waitUntilIdle: createIdleWaiter(page),
    listInaccessibleControls: () => listInaccessibleControls(page),
    navigate: (...route) => page.evaluate((args) => window.wayside.openRoute(...args), route),
    openDevMenu: () => page.evaluate(() => window.wayside.openDevMenu()),
    tap: (role, name) => getByRole(role, name).click(),
    fill: (name, text) => getByRole('textbox', name).or(getByRole('searchbox', name)).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    scrollToText: (text) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .first()
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),
    setOffline: (isOffline) =>
      callServices(({ devStore }, isAirplaneMode) => devStore.setState({ isAirplaneMode }), isOffline),
    setServerFault: (...fault) => callServices((services, args) => services.setServerFault(...args), fault),
  };
}
