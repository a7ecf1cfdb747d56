import { useGetMembershipQuery } from '../api';

export function useMembership() {
  return useGetMembershipQuery(undefined, {
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
  });
}
