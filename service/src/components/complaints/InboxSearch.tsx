/** The inbox's search box, road filter and category filter. */
import type { ReactNode } from 'react';
import { toNameOptions } from '@/components/editor/referenceOptions';
import { FilterBar } from '@/components/forms/FilterBar';
import { scopeContent } from '@/lib/auth/scope';
import type { Staff } from '@/lib/auth/staff';
import { getMessages } from '@/lib/i18n/server';
import { getContent } from '@/lib/runtime';
import type { Query } from '@/lib/searchParams';
import { getInboxView, INBOX_PATH } from './inboxViews';
import { complaintMessages } from './messages';

export async function InboxSearch({ staff, query }: { staff: Staff; query: Query }): Promise<ReactNode> {
  const messages = await getMessages(complaintMessages);
  const { roads } = scopeContent(staff, await getContent());
  const roadOptions = toNameOptions(roads);
  const categoryOptions = Object.entries(messages.categories).map(([value, label]) => ({ value, label }));
  return (
    <FilterBar
      pathname={INBOX_PATH}
      query={query}
      searchLabel={messages.searchLabel}
      fixedValues={{ status: getInboxView(query) }}
      filters={[
        { name: 'road', label: messages.fields.road, placeholder: messages.allRoads, options: roadOptions },
        {
          name: 'category',
          label: messages.fields.category,
          placeholder: messages.allCategories,
          options: categoryOptions,
        },
      ]}
    />
  );
}
