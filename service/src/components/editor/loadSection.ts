/** What the list, new and edit pages of a section have in common: the access check and the title. */
import type { Content } from '@lajur/core/schemas';
import type { Metadata } from 'next';
import { notFound } from 'next/navigation';
import { requireStaff } from '@/lib/auth/access';
import { canEditKind, scopeContent } from '@/lib/auth/scope';
import type { Staff } from '@/lib/auth/staff';
import { findSectionKind } from '@/lib/editor/sections';
import type { EditorKind } from '@/lib/editor/sections';
import { getMessages } from '@/lib/i18n/server';
import { getContent } from '@/lib/runtime';
import { readQuery } from '@/lib/searchParams';
import type { Query, QueryPageProps } from '@/lib/searchParams';
import { editorMessages } from './messages';

export interface SectionPageProps extends QueryPageProps {
  params: Promise<{ section: string }>;
}

interface Section {
  staff: Staff;
  kind: EditorKind;
  /** Only what `staff` may see. */
  content: Content;
  query: Query;
}

export async function loadSection({ params, searchParams }: SectionPageProps): Promise<Section> {
  const staff = await requireStaff();
  const kind = findSectionKind((await params).section);
  if (!kind || !canEditKind(staff, kind)) notFound();
  return {
    staff,
    kind,
    content: scopeContent(staff, await getContent()),
    query: await readQuery(searchParams),
  };
}

export async function generateSectionMetadata({ params }: SectionPageProps): Promise<Metadata> {
  const kind = findSectionKind((await params).section);
  return kind ? { title: (await getMessages(editorMessages)).subjects[kind] } : {};
}
