/** The file input, and the choices for what a file may lack. */
import { Eye } from 'lucide-react';
import type { ReactNode } from 'react';
import { ChipsField } from '@/components/forms/ChoiceFields';
import { SelectField, TextField } from '@/components/forms/Fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Card, CardContent } from '@/components/ui/Card';
import type { SelectOption } from '@/components/ui/Input';
import { FileField } from './FileField';
import type { FileFieldProps } from './FileField';
import { importMessages } from './messages';
import { TARIFF_CHOICES } from './report';
import type { TariffChoice } from './report';

interface UploadCardProps extends FileFieldProps {
  roadOptions: SelectOption[];
  defaultRoadId?: string;
  defaultSegment?: string;
  choices: TariffChoice[];
}

export function UploadCard({
  files,
  roadOptions,
  defaultRoadId,
  defaultSegment,
  choices,
  onChooseFiles,
}: UploadCardProps): ReactNode {
  const messages = useMessages(importMessages);

  return (
    <Card>
      <CardContent className="flex flex-col gap-4">
        <FileField files={files} onChooseFiles={onChooseFiles} />
        <div className="grid-fit-56 gap-4">
          <SelectField
            name="road"
            label={messages.road}
            hint={messages.ifFileLacks}
            placeholder={messages.asInFile}
            options={roadOptions}
            defaultValue={defaultRoadId}
          />
          <TextField
            type="date"
            name="effectiveFrom"
            label={messages.effectiveFrom}
            hint={messages.ifFileLacks}
          />
          {files.some(({ name }) => /\.json$/i.test(name)) && (
            <TextField
              name="segment"
              label={messages.segment}
              hint={messages.segmentHint}
              defaultValue={defaultSegment}
            />
          )}
        </div>
        {TARIFF_CHOICES.filter((choice) => choices.includes(choice)).map((choice) => (
          <ChipsField
            key={choice}
            type="radio"
            name={choice}
            label={messages.choices[choice].label}
            hint={messages.choices[choice].hint}
            defaultValues={[]}
            options={[
              { value: 'true', label: messages.choices[choice].yes },
              { value: 'false', label: messages.choices[choice].no },
            ]}
          />
        ))}
        <SubmitButton variant="outline" className="self-start">
          <Eye />
          {messages.preview}
        </SubmitButton>
      </CardContent>
    </Card>
  );
}
