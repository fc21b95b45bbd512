/** What the driver sent: the place, the text, the photos and the phone number. */
import { toDialUrl } from '@lajur/core/formats';
import { Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, CardContent, CardHeader } from '@/components/ui/Card';
import { KmPlate } from '@/components/ui/KmPlate';
import { BASE_PATH } from '@/lib/basePath';
import type { InboxComplaint } from '@/lib/db/complaintInbox';
import { getLanguage } from '@/lib/i18n/server';
import { INBOX_PATH } from './inboxViews';
import { complaintMessages } from './messages';

export async function ReportCard({ complaint }: { complaint: InboxComplaint }): Promise<ReactNode> {
  const language = await getLanguage();
  const messages = complaintMessages[language];
  const { reference, kmMarker, contactPhone, photoCount } = complaint;
  const photoUrls = Array.from(
    { length: photoCount },
    (_, index) => `${BASE_PATH}${INBOX_PATH}/${reference}/photos/${index}`,
  );

  return (
    <Card>
      <CardHeader title={complaint.roadName} description={complaint.operatorName}>
        {kmMarker !== null && <KmPlate kmMarker={kmMarker} language={language} />}
      </CardHeader>
      <CardContent className="flex flex-col gap-4">
        <p className="wrap-anywhere whitespace-pre-wrap">{complaint.description}</p>
        <div className="grid grid-cols-3 gap-2 empty:hidden">
          {photoUrls.map((url, index) => (
            <a key={url} href={url} target="_blank" className="rounded-lg active:opacity-80">
              <img
                src={url}
                alt={messages.photo(index + 1)}
                className="aspect-4/3 w-full rounded-lg bg-muted object-cover"
              />
            </a>
          ))}
        </div>
        {contactPhone ? (
          <Button asChild variant="outline" className="self-start">
            <a href={toDialUrl(contactPhone)}>
              <Phone />
              {contactPhone}
            </a>
          </Button>
        ) : (
          <p className="text-sm text-muted-foreground">{messages.noPhone}</p>
        )}
      </CardContent>
    </Card>
  );
}
