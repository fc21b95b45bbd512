'use client';
/** A search box and selects that filter a list through the page's query string. */
import { Search } from 'lucide-react';
import Form from 'next/form';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Button } from '@/components/ui/Button';
import { Input, Select } from '@/components/ui/Input';
import type { SelectOption } from '@/components/ui/Input';
import { commonMessages } from '@/lib/i18n/commonMessages';
import type { Query } from '@/lib/searchParams';
import { HiddenFields } from './HiddenFields';

interface ListFilter {
  name: string;
  label: string;
  /** The option that turns the filter off. */
  placeholder: string;
  options: SelectOption[];
}

interface FilterBarProps {
  pathname: string;
  /** The search text is the parameter `q`. */
  query: Query;
  searchLabel: string;
  filters?: ListFilter[];
  fixedValues?: Record<string, string>;
}

export function FilterBar({
  pathname,
  query,
  searchLabel,
  filters = [],
  fixedValues = {},
}: FilterBarProps): ReactNode {
  const messages = useMessages(commonMessages);
  return (
    <Form action={pathname} scroll={false} role="search" className="flex flex-wrap gap-2">
      <HiddenFields values={fixedValues} />
      <div className="relative min-w-0 flex-2 basis-64">
        <Input
          key={query.q}
          type="search"
          name="q"
          defaultValue={query.q}
          aria-label={searchLabel}
          placeholder={searchLabel}
          className="pr-11"
        />
        <Button
          type="submit"
          variant="ghost"
          size="icon"
          aria-label={messages.search}
          className="absolute inset-y-0 right-0 text-muted-foreground hover:bg-transparent"
        >
          <Search />
        </Button>
      </div>
      {filters.map(({ label, ...filter }) => (
        <Select
          key={`${filter.name}=${query[filter.name]}`}
          {...filter}
          aria-label={label}
          defaultValue={query[filter.name]}
          onChange={(event) => event.currentTarget.form?.requestSubmit()}
          className="flex-1 basis-48"
        />
      ))}
    </Form>
  );
}
