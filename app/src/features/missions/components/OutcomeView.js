import { Button, EmptyState, Screen } from '../../../shared/components';

/** An `EmptyState` that fills a screen, with `action` and `secondaryAction` pinned below it. */
export function OutcomeView({ header, action, secondaryAction, ...stateProps }) {
  const footer = action && (
    <>
      <Button {...action} />
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState {...stateProps} />
    </Screen>
  );
}
