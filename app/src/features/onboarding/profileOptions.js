export const GOAL_ICONS = {
  travel: 'airplane-outline',
  work: 'briefcase-outline',
  daily: 'cafe-outline',
  interview: 'id-card-outline',
  study: 'school-outline',
};

export const GOALS = Object.keys(GOAL_ICONS);

export const DAILY_TARGET = { min: 1, max: 10, initial: 3 };

/** The profile fields that onboarding asks for, one a step. */
export const STEP_FIELDS = ['targetLang', 'goal', 'dailyTarget'];

export function isOnboardingComplete(user) {
  return [...STEP_FIELDS, 'level'].every((field) => user[field] != null);
}
