// Gives each test a phone in its initial state, and ends the app's timers with each test file.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetDevice } from './device.js';

const MOCKED_PACKAGES = readdirSync(path.join(__dirname, '__mocks__'), { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => fileName.slice(0, -'.js'.length));

// On a phone, timers end with the process. Here a cache timeout would keep Jest running for minutes.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (...args) => {
    timers.push(startTimer(...args));
    return timers.at(-1);
  };
}

beforeEach(async () => {
  for (const packageName of MOCKED_PACKAGES) require(packageName).mockControls?.reset();
  resetDevice();
  await AsyncStorage.clear();
});

afterAll(() => {
  jest.useRealTimers();
  timers.forEach((timer) => clearTimeout(timer));
});
