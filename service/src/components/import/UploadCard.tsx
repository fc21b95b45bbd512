/** The file input, and the choices for what a file may lack. */
import { Eye } from 'lucide-react';
import type { MouseEvent, ReactNode } from 'react';
import { ChipsField } from '@/components/forms/ChoiceFields';
import { SelectField, TextField } from '@/components/forms/Fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useMessages } from '@/components/frame/LanguageProvider';
import { Card, CardContent } from '@/components/ui/Card';
import type { SelectOption } from '@/components/ui/Input';
import { FORMATS_BY_EXTENSION, IMPORT_LIMITS, MEGABYTE } from '@/lib/import/limits';
import { importMessages } from './messages';

interface UploadCardProps {
  files: File[];
  roadOptions: SelectOption[];
  defaultRoadId?: string;
  defaultSegment?: string;
  asksDirections: boolean;
  onChooseFiles: (files: File[]) => void;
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

  /** A browser reports no change when the same file is chosen again, even after it was edited. */
  function clearFiles(event: MouseEvent<HTMLInputElement>): void {
    event.currentTarget.value = '';
    onChooseFiles([]);
  }

  return (
    <Card>
      <CardContent className="flex flex-col gap-4">
        <TextField
          type="file"
          multiple
          name="files"
          accept={Object.keys(FORMATS_BY_EXTENSION).join(',')}
          label={text.files}
          hint={text.filesHint(IMPORT_LIMITS.maxTotalBytes / MEGABYTE)}
          onClick={clearFiles}
          onChange={(event) => onChooseFiles([...(event.currentTarget.files ?? [])])}
          className="[&_input]:cursor-pointer [&_input]:border-dashed [&_input]:bg-muted/40 [&_input]:p-6"
        />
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
