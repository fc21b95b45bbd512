/** The file input, and the choices for what a file may lack. */
import { Eye } from 'lucide-react';
import type { ReactNode } from 'react';
import { ChipsField } from '@/components/forms/ChoiceFields';
import { SelectField, TextField } from '@/components/forms/Fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useMessages } from '@/components/frame/LanguageProvider';
import { Card, CardContent } from '@/components/ui/Card';
import type { SelectOption } from '@/components/ui/Input';
import { FileField } from './FileField';
import type { FileFieldProps } from './FileField';
import { importMessages } from './messages';

interface UploadCardProps extends FileFieldProps {
  roadOptions: SelectOption[];
  defaultRoadId?: string;
  defaultSegment?: string;
  asksDirections: boolean;
}

export function UploadCard({
  files,
  roadOptions,
  defaultRoadId,
  defaultSegment,
  asksDirections,
  onChooseFiles,
}: UploadCardProps): ReactNode {
  const text = useMessages(importMessages);

  return (
    <Card>
      <CardContent className="flex flex-col gap-4">
        <FileField files={files} onChooseFiles={onChooseFiles} />
        <div className="grid-fit-56 gap-4">
          <SelectField
            name="road"
            label={text.road}
            hint={text.ifFileLacks}
            placeholder={text.asInFile}
            options={roadOptions}
            defaultValue={defaultRoadId}
          />
          <TextField type="date" name="effectiveFrom" label={text.effectiveFrom} hint={text.ifFileLacks} />
          {files.some(({ name }) => /\.json$/i.test(name)) && (
            <TextField
              name="segment"
              label={text.segment}
              hint={text.segmentHint}
              defaultValue={defaultSegment}
            />
          )}
        </div>
        {asksDirections && (
          <ChipsField
            type="radio"
            name="sameBothWays"
            label={text.directions}
            hint={text.directionsHint}
            defaultValues={[]}
            options={[
              { value: 'true', label: text.sameBothWays },
              { value: 'false', label: text.listedDirections },
            ]}
          />
        )}
        <SubmitButton variant="outline" className="self-start">
          <Eye />
          {text.preview}
        </SubmitButton>
      </CardContent>
    </Card>
  );
}
