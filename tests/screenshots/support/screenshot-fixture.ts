import { memoizeMediaQueries } from './color-scheme';
import { createScreenshotRecorder, type CaptureScreen } from './screenshot-recorder';
import { test as appTest } from '../../support/browser/app-fixture';
import { AppPage } from '../../support/browser/app-page';
import { EditorPage } from '../../support/browser/editor-page';

export interface ScreenshotFixtures {
  app: AppPage;
  captureScreen: CaptureScreen;
}

export const test = appTest.extend<ScreenshotFixtures & { editor: EditorPage }>({
  context: async ({ context }, provideFixture) => {
    await memoizeMediaQueries(context);
    await provideFixture(context);
  },
  app: ({ page }, provideFixture) => provideFixture(new AppPage(page)),
  editor: ({ app }, provideFixture) => provideFixture(new EditorPage(app)),
  // Automatic, so that it also tracks the image requests of a `beforeEach` hook.
  captureScreen: [
    async ({ page }, provideFixture) => provideFixture(await createScreenshotRecorder(page)),
    { auto: true },
  ],
});
