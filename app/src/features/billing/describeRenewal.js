/** Says when Premium renews or ends. `willRenew` is undefined until the membership has loaded. */
export function describeRenewal(t, premiumUntil, willRenew) {
  return t(willRenew ? 'billing:renewsOn' : 'billing:lastsUntil', { date: new Date(premiumUntil) });
}
