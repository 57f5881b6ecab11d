import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import { createPhone } from './phone';
import { resetWithTeam } from '../emulator/team';

/** Covers the start of a function's process on a busy machine. */
const QUERY_TIMEOUT_MS = 20_000;

/**
 * Gives each test of the file a new phone, and empty emulators with a session for each role.
 * A test fails if the app logs a warning or reports an error that the test has not cleared.
 */
export function setUpPhoneAndTeam() {
  const phone = {};
  const team = {};
  const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });
  // The emulator sometimes drops a stream, which Firestore reopens by itself after a warning.
  setLogLevel('error');

  beforeEach(async () => {
    // Real listeners update the app at any time, so updates outside `act` are expected.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.clearAllMocks();
    await AsyncStorage.clear();
    Object.assign(phone, createPhone());
    // Retried, because a function that the previous test started can still hold a lock on a document.
    Object.assign(team, await waitFor(resetWithTeam));
  });

  afterEach(async () => {
    await phone.killApp();
    for (const spy of [...consoleSpies, phone.crashReporter.reportError]) expect(spy).not.toHaveBeenCalled();
  });

  return { phone, team };
}
