import { z } from 'zod';

import { listItemsWithMark, type Checklist } from './checklist';
import type { Defect, Severity } from './defect';

export const gradeSchema = z.enum(['A', 'B', 'C', 'D', 'E']);
export type Grade = z.infer<typeof gradeSchema>;
export const GRADES = gradeSchema.options;

export const GRADE_LABELS: Record<Grade, string> = {
  A: 'Excellent',
  B: 'Good',
  C: 'Fair',
  D: 'Poor',
  E: 'Very poor',
};

const ATTENTION_ITEM_POINTS = 1;
const DEFECT_POINTS: Record<Severity, number> = { minor: 1, moderate: 3, major: 10 };

export function suggestGrade(checklist: Checklist, defects: Defect[]): Grade {
  const attentionPoints = listItemsWithMark(checklist, 'attention').length * ATTENTION_ITEM_POINTS;
  const points = defects.reduce((sum, defect) => sum + DEFECT_POINTS[defect.severity], attentionPoints);

  if (points <= 2) return 'A';
  if (points <= 7) return 'B';
  if (points <= 15) return 'C';
  if (points <= 29) return 'D';
  return 'E';
}
