import { useSnapshotQuery } from '@manager/api/snapshot';
import { Button, getButtonClasses } from '@manager/components/ui/button';
import { Dialog } from '@manager/components/ui/dialog';
import { DialogButton } from '@manager/components/ui/dialog-button';
import { QueryContent } from '@manager/components/ui/error-state';
import { Checkbox } from '@manager/components/ui/fields';
import { useTeam } from '@manager/hooks/use-team';
import { createExportFileName, downloadText } from '@manager/lib/download';
import type { IncidentSnapshot } from '@manager/lib/incident-snapshot';
import { chooseCsvDelimiter, serializeWorksiteCsv } from '@manager/lib/worksite-csv';
import { Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import type { operations } from '@/api/generated/schema';
import { exportFormats } from '@/lib/export/export-document';
import { listLatestTemplates } from '@/lib/forms/template-registry';

import { GeoExportButton } from './geo-export-button';

type ExportQuery = Partial<operations['export_csv']['parameters']['query']>;

/** One table for each template, and one for each of its repeating sections. */
const formTables = listLatestTemplates().flatMap(({ id: templateId, name, sections }) => [
  { label: name.en, query: { templateId } },
  ...sections
    .filter(({ repeat }) => repeat)
    .map(({ key, title }) => ({
      label: `${name.en}: ${title.en.toLowerCase()}`,
      query: { templateId, section: key },
    })),
]);

interface ExportGroupProps {
  title: string;
  description: string;
  children: ReactNode;
}

function ExportGroup({ title, description, children }: ExportGroupProps) {
  return (
    <section className="border-t pt-3">
      <h3 className="font-semibold">{title}</h3>
      <p className="text-caption text-muted">{description}</p>
      <div className="mt-2.5 flex flex-wrap gap-2 *:grow">{children}</div>
    </section>
  );
}

interface ServerExportLinkProps {
  /** The last segment of the export's URL. */
  path: 'csv' | 'markings' | 'messages' | 'geojson' | 'zip';
  query: ExportQuery;
  variant?: 'primary' | 'secondary';
  children: string;
}

/** A plain link, so that the browser streams the file to disk. */
function ServerExportLink({ path, query, variant = 'secondary', children }: ServerExportLinkProps) {
  const { teamId } = useTeam();
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, String(value)]),
  );
  return (
    <a
      href={`/api/v1/teams/${teamId}/exports/${path}?${search}`}
      download
      className={getButtonClasses(variant)}
    >
      <Download size={18} />
      {children}
    </a>
  );
}

function ExportChoices({ snapshot }: { snapshot: IncidentSnapshot }) {
  const { incident, isAdmin } = useTeam();
  const [includeSensitive, setIncludeSensitive] = useState(false);
  const [delimiter, setDelimiter] = useState(() => chooseCsvDelimiter(navigator.language));
  const query = { incidentId: incident.id, includeSensitive };
  const csvQuery = { ...query, delimiter };

  function downloadWorksites() {
    const fileName = createExportFileName(incident, `${incident.name} worksites`, 'csv');
    downloadText(serializeWorksiteCsv(snapshot.worksites, delimiter), fileName, 'text/csv');
  }

  return (
    <div className="flex flex-col gap-4">
      <div>
        {isAdmin ? (
          <Checkbox
            label="Include identity details"
            hint="Victims’ names and contacts. Only for a recipient who is entitled to them."
            checked={includeSensitive}
            onChange={(event) => setIncludeSensitive(event.target.checked)}
          />
        ) : null}
        <Checkbox
          label="Use semicolons and decimal commas"
          hint="For Excel on a computer that writes 1,5 rather than 1.5."
          checked={delimiter === 'semicolon'}
          onChange={(event) => setDelimiter(event.target.checked ? 'semicolon' : 'comma')}
        />
      </div>
      <ExportGroup
        title="Handover"
        description="The spreadsheets of forms, markings and chat, the GeoJSON and all photos."
      >
        <ServerExportLink path="zip" variant="primary" query={csvQuery}>
          ZIP with photos
        </ServerExportLink>
      </ExportGroup>
      <ExportGroup
        title="Spreadsheets"
        description="CSV, with one row for each worksite, form, marking or message."
      >
        <Button icon={Download} onClick={downloadWorksites}>
          Worksites
        </Button>
        {formTables.map((table) => (
          <ServerExportLink key={table.label} path="csv" query={{ ...csvQuery, ...table.query }}>
            {table.label}
          </ServerExportLink>
        ))}
        <ServerExportLink path="markings" query={csvQuery}>
          Markings
        </ServerExportLink>
        <ServerExportLink path="messages" query={csvQuery}>
          Chat
        </ServerExportLink>
      </ExportGroup>
      <ExportGroup
        title="Maps"
        description="GeoJSON holds forms, waypoints and tracks. GPX and KML hold tracks and unresolved waypoints."
      >
        <ServerExportLink path="geojson" query={query}>
          GeoJSON
        </ServerExportLink>
        {exportFormats.map((format) => (
          <GeoExportButton
            key={format}
            format={format}
            name={incident.name}
            tracks={snapshot.tracks}
            waypoints={snapshot.waypoints.filter(({ id }) => !snapshot.annotations.has(id))}
          />
        ))}
      </ExportGroup>
    </div>
  );
}

function ExportDialog({ onClose }: { onClose: () => void }) {
  const { incident } = useTeam();
  const snapshotQuery = useSnapshotQuery();
  return (
    <Dialog title={`Export all of ${incident.name}`} isWide onClose={onClose}>
      <QueryContent query={snapshotQuery}>
        {(snapshot) => <ExportChoices snapshot={snapshot} />}
      </QueryContent>
    </Dialog>
  );
}

export function ExportButton() {
  return (
    <DialogButton icon={Download} renderDialog={(close) => <ExportDialog onClose={close} />}>
      Export
    </DialogButton>
  );
}
