import {
  formatCount,
  formatInteger,
  SOURCE_TYPE_LABELS,
  type InspectionSummary,
  type Job,
} from '@lotmark/domain';

import { joinDetails, keepOnOneLine } from './format-text';

type JobSource = Pick<Job, 'sourceType' | 'sourceName' | 'lotOrStock'>;

export function formatLot({ sourceType, lotOrStock }: JobSource): string | null {
  if (!lotOrStock) return null;
  return `${sourceType === 'dealer' ? 'Stock' : 'Lot'} ${lotOrStock}`;
}

export function formatSource({ sourceType, sourceName }: JobSource): string {
  return sourceType ? joinDetails(SOURCE_TYPE_LABELS[sourceType], sourceName) : 'Not scheduled yet';
}

export function formatJobSubtitle(job: JobSource): string {
  return job.lotOrStock ? joinDetails(formatLot(job), job.sourceName) : formatSource(job);
}

export function formatYearRange({ yearFrom, yearTo }: Job): string {
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

export function formatKm(distanceKm: number): string {
  return `${formatInteger(distanceKm)} km`;
}

export function formatDefectCount(defectCount: number): string {
  return defectCount === 0 ? 'No defects' : formatCount(defectCount, 'defect');
}

export function formatInspectionSummary({ odometerKm, defectCount }: InspectionSummary): string {
  return joinDetails(formatKm(odometerKm), keepOnOneLine(formatDefectCount(defectCount)));
}
