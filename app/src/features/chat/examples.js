/** Returns one open objective for each distinct example, with the labels of all that share it. */
export function listExamples(objectives) {
  const openObjectives = objectives.filter(({ isMet }) => !isMet);
  return [...new Set(openObjectives.map(({ example }) => example))].map((example) => {
    const group = openObjectives.filter((objective) => objective.example === example);
    return { ...group[0], label: group.map(({ label }) => label).join(' · ') };
  });
}
