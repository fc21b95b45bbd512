/** The inbox's search box, road filter and category filter. */
import { searchRoads } from '@lajur/core/network';
import type { ReactNode } from 'react';
import { FilterBar } from '@/components/forms/FilterBar';
import { scopeContent } from '@/lib/auth/scope';
import type { Staff } from '@/lib/auth/staff';
import { getMessages } from '@/lib/i18n/server';
import { getContent } from '@/lib/runtime';
import type { Query } from '@/lib/searchParams';
import { getInboxView, INBOX_PATH } from './inboxViews';
import { complaintMessages } from './messages';

export async function InboxSearch({ staff, query }: { staff: Staff; query: Query }): Promise<ReactNode> {
  const text = await getMessages(complaintMessages);
  const { roads } = scopeContent(staff, await getContent());
  const roadOptions = searchRoads(roads, '').map(({ id, name }) => ({ value: id, label: name }));
  const categoryOptions = Object.entries(text.categories).map(([value, label]) => ({ value, label }));
  return (
    <FilterBar
      pathname={INBOX_PATH}
      query={query}
      searchLabel={text.searchLabel}
      fixedValues={{ status: getInboxView(query) }}
      filters={[
        { name: 'road', label: text.fields.road, placeholder: text.allRoads, options: roadOptions },
        {
          name: 'category',
          label: text.fields.category,
          placeholder: text.allCategories,
          options: categoryOptions,
        },
      ]}
    />
  );
}
