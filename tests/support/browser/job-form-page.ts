import type { AppPage } from './app-page';

/** The field groups of New request and Schedule. */
export class JobFormPage {
  constructor(private readonly app: AppPage) {}

  async fillVehicleRequest() {
    await this.app.fillFields({
      Make: 'Mazda',
      Model: '6',
      'Year from': '2018',
      'Year to': '2020',
      Budget: '13000',
      Notes: 'Petrol, under 60,000 km.',
    });
  }

  /** Confirms the date that the picker proposes, and leaves the branch unchanged. */
  async fillSchedule() {
    await this.app.fillFields({
      'Source name': 'Northgate Auctions',
      'Lot or stock number': '214',
      Location: 'Row C, 14 Northgate Road',
    });
    await this.app.openPicker('Inspection date');
    await this.app.tapButton('Done');
  }
}
