/** One photo of a complaint. */
import { notFound } from 'next/navigation';
import { requireStaffForDownload } from '@/lib/auth/access';
import { findComplaintPhoto } from '@/lib/db/complaintInbox';
import { getPool } from '@/lib/runtime';

export async function GET(
  _request: Request,
  { params }: { params: Promise<{ reference: string; photoIndex: string }> },
): Promise<Response> {
  const staff = await requireStaffForDownload();
  const jpeg = (await findComplaintPhoto(getPool(), staff, await params)) ?? notFound();
  return new Response(jpeg, {
    headers: { 'content-type': 'image/jpeg', 'cache-control': 'private, no-store' },
  });
}
