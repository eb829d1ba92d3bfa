import type { ConversationState, Criterion } from '../../types/conversation';

/** `label` and `type` identify a criterion within one state. */
export function removeCriterion(
  criteria: readonly Criterion[] | undefined,
  removed: Criterion,
): Criterion[] {
  return (criteria ?? []).filter(
    ({ type, label }) => type !== removed.type || label !== removed.label,
  );
}

export function removeStateCriterion(
  state: ConversationState,
  removed: Criterion,
): ConversationState {
  return { ...state, criteria: removeCriterion(state.criteria, removed) };
}
