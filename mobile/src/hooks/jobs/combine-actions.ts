import type { JobActionState } from './use-job-action';

/** For a screen with two outcomes: the one on show also waits for, and closes with, the hidden one. */
export function combineActions<Values>(
  shownAction: JobActionState<Values>,
  hiddenAction: JobActionState<never>,
): JobActionState<Values> {
  return {
    ...shownAction,
    isPending: shownAction.isPending || hiddenAction.isPending,
    isFinished: shownAction.isFinished || hiddenAction.isFinished,
  };
}
