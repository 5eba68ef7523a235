import { ButtonLink } from '@manager/components/ui/button';
import { useTeam } from '@manager/hooks/use-team';
import type { IncidentWorksite } from '@manager/lib/incident-snapshot';
import { Building2 } from 'lucide-react';

export function WorksiteLink({ worksite }: { worksite: IncidentWorksite }) {
  const { buildPath } = useTeam();
  return (
    <ButtonLink icon={Building2} to={buildPath(`/worksites/${worksite.key}`)}>
      Open worksite
    </ButtonLink>
  );
}
