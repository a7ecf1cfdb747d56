import { ListCard, Section } from '../../../shared/components';

export function SettingsGroup({ title, children }) {
  return (
    <Section title={title}>
      <ListCard>{children}</ListCard>
    </Section>
  );
}
