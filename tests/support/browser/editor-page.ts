import { CHECKLIST_GROUPS, PHOTO_SLOT_LABELS, REQUIRED_PHOTO_SLOTS, type PhotoSlot } from '@lotmark/domain';
import { expect } from '@playwright/test';

import type { AppPage } from './app-page';
import { VALID_VIN } from '../factories/inspection';

/** The Functions emulator starts a process for each concurrent call, so the first parallel uploads are slow. */
export const UPLOAD_TIMEOUT_MS = 90_000;

/** The inspection editor, with its defect form and camera. */
export class EditorPage {
  constructor(private readonly app: AppPage) {}

  async fillVehicle() {
    await this.app.tapButton('Scan barcode');
    await expect(this.app.getField('VIN')).toHaveValue(VALID_VIN);
    await this.app.fillFields({ Odometer: '48210', Plate: 'KX 482 TD' });
    await this.app.selectRadio('Blue');
    await this.app.selectRadio('Petrol');
  }

  async markItem(itemLabel: string, markLabel: string, note: string) {
    await this.app.selectRadio(`${itemLabel}: ${markLabel}`);
    await this.app.fillFields({ [`${itemLabel}: note`]: note });
  }

  /** Requires an unmarked item in every group. */
  async markRemainingItemsOk() {
    for (const group of CHECKLIST_GROUPS) {
      await this.app.tapButton('Mark the rest OK');
      await this.app.expectText(new RegExp(`^${group.label}: \\d+ items marked OK`));
    }
  }

  /** Fills the open defect form, except its description. */
  async fillDefect({ location, type, severity, repairCost }: Record<string, string>) {
    await this.app.openPicker('Location');
    await this.app.selectRadio(location);
    await this.app.selectRadio(type);
    await this.app.selectRadio(severity);
    await this.app.fillFields({ 'Repair cost': repairCost });
    await this.app.tapButton('Take a photo of the defect');
    await this.app.tapButton('Take photo');
    await this.app.expectText('1 photo taken');
    await this.app.tapButton('Done');
  }

  /** The open camera advances through `slots` by itself. */
  async takePhotos(slots: readonly PhotoSlot[]) {
    for (const slot of slots) {
      await expect(this.app.page.getByRole('heading', { name: PHOTO_SLOT_LABELS[slot] })).toBeVisible();
      await this.app.tapButton('Take photo');
    }
  }

  async takeRequiredPhotos() {
    await this.app.tapButton('Take all 6 photos');
    await this.takePhotos(REQUIRED_PHOTO_SLOTS);
    await this.app.expectText('Required photos');
  }

  /** Completes every section for a car without defects, and stops before Submit. */
  async completeInspection() {
    await this.fillVehicle();
    await this.app.tapButton('Next: Checklist');
    await this.markRemainingItemsOk();
    await this.app.openTab('Photos');
    await this.takeRequiredPhotos();
    await this.app.tapButton('Next: Grade');
    await this.app.selectRadio('Grade B, Good');
  }
}
