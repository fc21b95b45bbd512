/** Asks what each unknown name means. No suggestion is preselected. */
import { CircleHelp } from 'lucide-react';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/forms/Fields';
import { HiddenFields } from '@/components/forms/HiddenFields';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Card, CardContent, CardHeader } from '@/components/ui/Card';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { importMessages } from './messages';
import type { NameQuestion } from './report';

export function NameQuestionsCard({ questions }: { questions: NameQuestion[] }): ReactNode {
  const messages = useMessages(importMessages);
  const { choose } = useMessages(commonMessages);
  return (
    <Card>
      <CardHeader icon={CircleHelp} title={messages.unknownNames} description={messages.unknownNamesHelp} />
      <CardContent className="grid gap-4 md:grid-cols-2">
        {questions.map(({ key, name, roadId, hint, options }) => (
          <div key={key} className="min-w-0">
            <HiddenFields values={{ choiceName: name, choiceRoadId: roadId }} />
            <SelectField name="choiceId" label={name} hint={hint} placeholder={choose} options={options} />
          </div>
        ))}
      </CardContent>
    </Card>
  );
}
