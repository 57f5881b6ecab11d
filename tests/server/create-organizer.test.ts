import { setEmulatorEnvironment } from '../../dev/seed/emulator-environment';
import { resetEmulators } from '../../dev/seed/reset-emulators';
import { TEST_LOGINS } from '../../dev/test-logins';
import { runNodeScript } from '../support/emulator/run-node-script';
import { signIn } from '../support/emulator/sessions';

setEmulatorEnvironment();

function createOrganizer(email) {
  return runNodeScript('functions/src/create-organizer.ts', ['--email', email]);
}

describe('npm run create-organizer', () => {
  beforeEach(resetEmulators);

  it('lets the first organizer sign in to an empty database', async () => {
    await createOrganizer(' Olivia.Grant@Example.com');

    const { user } = await signIn(TEST_LOGINS.organizer);

    expect(user).toMatchObject({ role: 'organizer', name: 'Olivia Grant' });
  });

  it('fails with the usage for an invalid address', async () => {
    await expect(createOrganizer('olivia')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
