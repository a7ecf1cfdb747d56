export const SKILL_ICONS = {
  listening: 'headset-outline',
  reading: 'book-outline',
  writing: 'create-outline',
  speaking: 'mic-outline',
};

export const SKILLS = Object.keys(SKILL_ICONS);
