import { client } from '@manager/api/client';
import { useRecordList } from '@manager/api/records';
import { ExportButton } from '@manager/components/export/export-button';
import { Page } from '@manager/components/layout/page';
import {
  AuthorFilter,
  FilterBar,
  FlaggedFilter,
  SelectFilter,
  ToggleFilter,
} from '@manager/components/lists/filter-bar';
import { PagedTable } from '@manager/components/lists/paged-table';
import { photosColumn, receivedColumn } from '@manager/components/lists/record-columns';
import { categoryOptions } from '@manager/components/records/category-badge';
import { RecordBadges } from '@manager/components/records/record-status';
import { FormSymbol } from '@manager/components/records/record-symbols';
import type { Column } from '@manager/components/ui/table';
import { InstantText } from '@manager/components/ui/time-text';
import { TitleCell } from '@manager/components/ui/title-cell';
import { useSortedListQuery } from '@manager/hooks/use-list-parameters';
import { useTeam } from '@manager/hooks/use-team';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import { isAnnotated } from '@manager/lib/record-warnings';
import { clsx } from 'clsx';
import { ClipboardList, LockOpen } from 'lucide-react';

import type { FormItem, FormRecord } from '@/api/generated/schema';
import { hasLiveVictims } from '@/lib/forms/live-victims';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { listLatestTemplates, templateIds } from '@/lib/forms/template-registry';
import { readText } from '@/lib/worksites/answers';

const sortKeys = ['receivedAt', 'worksiteId'] as const;
const templateOptions = listLatestTemplates().map(({ id, name }) => ({
  value: id,
  label: name.en,
}));

function FormTitle({ item }: { item: FormItem }) {
  const { buildPath } = useTeam();
  const { title, templateName } = summarizeForm(item.record, 'en');
  return (
    <TitleCell
      symbol={<FormSymbol form={item.record} />}
      title={title}
      to={buildPath(`/forms/${item.id}`)}
      subtitle={templateName}
    >
      <RecordBadges item={item} />
    </TitleCell>
  );
}

function FormFindings({ item }: { item: FormItem }) {
  const isAlive = hasLiveVictims(item.record.values) && !isAnnotated(item);
  const isRescued = item.record.templateId === templateIds.extrication;
  return (
    <>
      <p className={clsx(isAlive && ['font-semibold', isRescued ? 'text-success' : 'text-danger'])}>
        {summarizeForm(item.record, 'en').detail}
      </p>
      <p className="user-text line-clamp-1 text-caption text-muted">{item.record.address}</p>
    </>
  );
}

function FormTime({ form }: { form: FormRecord }) {
  return (
    <>
      <InstantText instant={summarizeForm(form, 'en').time ?? form.createdAt} />
      <p className="user-text line-clamp-1 text-caption text-muted">
        {readText(form.values, 'teamIdLabel')}
      </p>
    </>
  );
}

const columns: Column<FormItem, (typeof sortKeys)[number]>[] = [
  {
    header: 'Worksite',
    sort: { key: 'worksiteId', direction: 'ascending' },
    renderCell: (item) => <FormTitle item={item} />,
  },
  {
    header: 'Findings',
    className: 'w-[45%] sm:w-[32%]',
    renderCell: (item) => <FormFindings item={item} />,
  },
  {
    header: 'Time at the site',
    className: 'hidden lg:table-cell',
    renderCell: ({ record }) => <FormTime form={record} />,
  },
  photosColumn,
  { ...receivedColumn, className: clsx(receivedColumn.className, 'max-sm:hidden') },
];

export function FormsPage() {
  const { isAdmin } = useTeam();
  const parameters = useUrlParameters();
  const listQuery = {
    ...useSortedListQuery(sortKeys),
    templateId: parameters.get('type'),
    triageCategory: parameters.get('category'),
    searchSensitive: isAdmin && parameters.get('identities') === 'true',
  };
  const forms = useRecordList('forms', listQuery, (options) =>
    client.GET('/api/v1/teams/{teamId}/forms', options),
  );

  return (
    <Page title="Forms" actions={<ExportButton />}>
      <FilterBar searchLabel="Search forms">
        <SelectFilter name="type" label="Type" defaultLabel="All types" options={templateOptions} />
        <SelectFilter
          name="category"
          label="Category"
          defaultLabel="All categories"
          options={categoryOptions}
        />
        <AuthorFilter />
        <FlaggedFilter />
        {isAdmin && listQuery.search ? (
          <ToggleFilter name="identities" label="Search identity details too" icon={LockOpen} />
        ) : null}
      </FilterBar>
      <PagedTable
        label="Forms"
        columns={columns}
        sortKeys={sortKeys}
        query={forms}
        noun="form"
        icon={ClipboardList}
        emptyMessage="A form appears here within seconds of leaving a phone, before its photos."
      />
    </Page>
  );
}
