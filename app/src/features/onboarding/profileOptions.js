export const GOAL_ICONS = {
  travel: 'airplane-outline',
  work: 'briefcase-outline',
  daily: 'cafe-outline',
  interview: 'id-card-outline',
  study: 'school-outline',
};

export const GOALS = Object.keys(GOAL_ICONS);

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1'];

export const DAILY_TARGET = { min: 1, max: 10, initial: 3 };

/** The profile fields that onboarding asks for, one a step. */
export const STEP_FIELDS = ['targetLang', 'goal', 'dailyTarget'];

/** Whether the profile lacks nothing but, possibly, a level. */
export function hasLearningPlan(user) {
  return STEP_FIELDS.every((field) => user[field] != null);
}

export function isOnboardingComplete(user) {
  return hasLearningPlan(user) && user.level != null;
}
