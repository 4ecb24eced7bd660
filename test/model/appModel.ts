import type { CollectibleId } from '@/features/pond';
import type { SessionKind } from '@/shared/constants/sessionKinds';

const MS_PER_FOOD = 300_000;

/** A running session has `endsAtMs`, and a paused one `remainingMs`. */
type ModelSession = { kind: SessionKind; plannedMs: number } & (
  { endsAtMs: number } | { remainingMs: number }
);

/** The specification's rules over plain values. It shares no logic with the app. */
export interface AppModel {
  session: ModelSession | null;
  completedCount: number;
  food: number;
  totalFed: number;
  placedItemIds: CollectibleId[];
}

export type Transition = (model: AppModel, nowMs: number) => AppModel;

export const EMPTY_MODEL: AppModel = {
  session: null,
  completedCount: 0,
  food: 0,
  totalFed: 0,
  placedItemIds: [],
};

/** True when more than the planned length remains. */
export function hasExcessTime({ session }: AppModel, nowMs: number) {
  return session !== null && 'endsAtMs' in session && session.endsAtMs > nowMs + session.plannedMs;
}

export const reconcileModel: Transition = (model, nowMs) => {
  const { session } = model;
  if (!session || !('endsAtMs' in session)) return model;
  if (session.endsAtMs > nowMs) {
    const endsAtMs = Math.min(session.endsAtMs, nowMs + session.plannedMs);
    return { ...model, session: { ...session, endsAtMs } };
  }
  const food = model.food + Math.max(1, Math.floor(session.plannedMs / MS_PER_FOOD));
  return { ...model, session: null, food, completedCount: model.completedCount + 1 };
};

export function createStartTransition(kind: SessionKind, plannedMs: number): Transition {
  return (model, nowMs) => ({
    ...model,
    session: model.session ?? { kind, plannedMs, endsAtMs: nowMs + plannedMs },
  });
}

export const pauseModelSession: Transition = (model, nowMs) => {
  if (!model.session || !('endsAtMs' in model.session)) return model;
  const { endsAtMs, ...session } = model.session;
  return { ...model, session: { ...session, remainingMs: endsAtMs - nowMs } };
};

export const resumeModelSession: Transition = (model, nowMs) => {
  if (!model.session || !('remainingMs' in model.session)) return model;
  const { remainingMs, ...session } = model.session;
  return { ...model, session: { ...session, endsAtMs: nowMs + remainingMs } };
};

export const endModelSession: Transition = (model) => ({ ...model, session: null });

export const feedModelKoi: Transition = (model) =>
  model.food > 0 ? { ...model, food: model.food - 1, totalFed: model.totalFed + 1 } : model;

export function createPlaceTransition(id: CollectibleId, isPlaced: boolean): Transition {
  return (model) => {
    const otherIds = model.placedItemIds.filter((placedId) => placedId !== id);
    return { ...model, placedItemIds: isPlaced ? [...otherIds, id].sort() : otherIds };
  };
}
