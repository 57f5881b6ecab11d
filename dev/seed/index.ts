import { seedEmulators } from './seed-emulators';

seedEmulators().then(
  (jobs) => console.log(`Seeded ${jobs.length} jobs`),
  (error: unknown) => {
    console.error('The seed failed. It needs the emulators and the media server to be running.', error);
    process.exitCode = 1;
  },
);
