import { router } from 'expo-router';

export function openCanDo(skillTag) {
  router.navigate({ pathname: '/cando/[skillTag]', params: { skillTag } });
}
