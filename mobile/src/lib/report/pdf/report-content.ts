import type { Inspection, Job } from '@lotmark/domain';

export interface ReportContent {
  job: Job;
  inspection: Inspection;
  /** The data URI of each photo's thumbnail, by photo key. */
  imageUris: Map<string, string>;
}
