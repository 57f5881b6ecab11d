import type { ChecklistMark, Grade, Severity } from '@lotmark/domain';

import type { Tone } from './colors';

export const SEVERITY_TONES: Record<Severity, Tone> = { minor: 'info', moderate: 'warning', major: 'danger' };

export const GRADE_TONES: Record<Grade, Tone> = {
  A: 'success',
  B: 'success',
  C: 'warning',
  D: 'danger',
  E: 'danger',
};

export const MARK_TONES: Record<ChecklistMark, Tone> = {
  ok: 'success',
  attention: 'warning',
  fail: 'danger',
};
