import type {
  CallableRequest,
  ChecklistItemKey,
  Defect,
  Fuel,
  Inspection,
  OdometerUnit,
  Role,
  SourceType,
} from '@lotmark/domain';

export type BranchKey = 'north' | 'south';

/** A role stands for the test login that has it. */
export type UserKey = Role | 'secondCustomer' | 'thirdCustomer' | 'southAgent' | 'southManager';

export interface SampleSource {
  sourceType: SourceType;
  sourceName: string;
  location: string;
  branch: BranchKey;
  agent: UserKey;
  localManager: UserKey;
}

export interface SampleDefect extends Pick<
  Defect,
  'location' | 'severity' | 'description' | 'estimatedCostCents'
> {
  /** The types that have a picture in dev/sample-vehicle. */
  type: 'scratch' | 'dent' | 'rust' | 'crack';
  failedItemKey?: ChecklistItemKey;
}

export interface SampleCar {
  vin: string;
  plate: string;
  odometerReading: number;
  odometerUnit: OdometerUnit;
  colour: 'Blue' | 'Green' | 'Grey' | 'Red' | 'Silver' | 'White';
  fuel: Fuel;
  /** The items marked Attention. Every item that is neither here nor failed by a defect is OK. */
  attentionNotes: Inspection['checklistNotes'];
  defects: SampleDefect[];
}

export type SampleStep =
  | { action: 'schedule' | 'assign' | 'start' | 'accept' }
  | { action: 'submit'; car: SampleCar }
  | { action: 'return' | 'reject' | 'lose' | 'cancel'; reason: string }
  | { action: 'approve' | 'purchase'; amountCents: number }
  | { action: 'pay'; amountCents: number; paymentRef: string }
  | SampleCommentStep;

export interface SampleCommentStep {
  action: 'comment';
  author: UserKey;
  text: string;
  editedText?: string;
  isDeleted?: true;
}

export interface SampleJob {
  customer: UserKey;
  request: Pick<CallableRequest<'createJob'>, 'make' | 'model' | 'yearFrom' | 'yearTo' | 'budgetCents'>;
  notes?: string;
  source: SampleSource;
  lotOrStock: string;
  /** When the inspection is due: at an hour of a day relative to today, or relative to now. */
  due: { dayOffset: number; hour: number } | { hourOffset: number };
  /** Moves a job whose inspection is still ahead to the top of the list. */
  requestAgeMinutes?: number;
  /** What happened after the customer's request, in order. */
  steps: SampleStep[];
}
