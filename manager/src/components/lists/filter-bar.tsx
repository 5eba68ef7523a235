import { useSnapshot } from '@manager/api/snapshot';
import { Button } from '@manager/components/ui/button';
import { Select, type SelectOption } from '@manager/components/ui/fields';
import { SearchField } from '@manager/components/ui/search-field';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import { formatAuthor } from '@manager/lib/format';
import { type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

export function FilterBar({
  searchLabel,
  children,
}: {
  searchLabel: string;
  children?: ReactNode;
}) {
  const parameters = useUrlParameters();
  return (
    <div role="search" className="flex flex-wrap items-center gap-2">
      <SearchField
        label={searchLabel}
        value={parameters.get('search') ?? ''}
        onChange={(search) => parameters.update({ search })}
      />
      {children}
    </div>
  );
}

interface SelectFilterProps {
  /** The URL parameter. */
  name: string;
  label: string;
  /** The label of the choice that removes the parameter. */
  defaultLabel: string;
  options: SelectOption[];
}

export function SelectFilter({ name, label, defaultLabel, options }: SelectFilterProps) {
  const parameters = useUrlParameters();
  const value = parameters.get(name) ?? '';
  // A link can name a value that no record has any more; the filter must still look active.
  const isUnlisted = value !== '' && !options.some((option) => option.value === value);
  return (
    <Select
      aria-label={label}
      className="max-sm:grow max-sm:basis-40 sm:max-w-48"
      value={value}
      options={[
        { value: '', label: defaultLabel },
        ...options,
        ...(isUnlisted ? [{ value, label: `Other ${label.toLowerCase()}` }] : []),
      ]}
      onChange={(selectedValue) => parameters.update({ [name]: selectedValue })}
    />
  );
}

interface ToggleFilterProps {
  name: string;
  label: string;
  icon: LucideIcon;
}

export function ToggleFilter({ name, label, icon }: ToggleFilterProps) {
  const parameters = useUrlParameters();
  const isOn = parameters.get(name) === 'true';
  return (
    <Button
      icon={icon}
      aria-pressed={isOn}
      className="!font-normal !rounded-lg !px-3 aria-pressed:border-selected aria-pressed:bg-selected aria-pressed:text-on-selected max-sm:grow max-sm:basis-40"
      onClick={() => parameters.update({ [name]: isOn ? undefined : 'true' })}
    >
      {label}
    </Button>
  );
}

export function AuthorFilter() {
  const authorNamesById = useSnapshot()?.authorNamesById ?? [];
  const options = [...authorNamesById]
    .map(([value, authorName]) => ({ value, label: formatAuthor({ authorName }) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return <SelectFilter name="author" label="Author" defaultLabel="All authors" options={options} />;
}

export function FlaggedFilter() {
  return <ToggleFilter name="flagged" label="Flagged" icon={TriangleAlert} />;
}

/** For a grid, which has no column header to sort by. */
export function OrderFilter() {
  const options = [{ value: 'ascending', label: 'Oldest first' }];
  return (
    <SelectFilter name="direction" label="Order" defaultLabel="Newest first" options={options} />
  );
}
