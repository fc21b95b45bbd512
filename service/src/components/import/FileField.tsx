/** A drop zone over a transparent file input, whose own text would be in the browser's language. */
import { FileUp } from 'lucide-react';
import type { MouseEvent, ReactNode } from 'react';
import { useFieldNote } from '@/components/forms/useFieldNote';
import { useIsHydrated } from '@/components/forms/useIsHydrated';
import { useMessages } from '@/components/layout/LanguageProvider';
import { FORMATS_BY_EXTENSION, IMPORT_LIMITS, MEGABYTE } from '@/lib/import/limits';
import { importMessages } from './messages';

export interface FileFieldProps {
  files: File[];
  onChooseFiles: (files: File[]) => void;
}

export function FileField({ files, onChooseFiles }: FileFieldProps): ReactNode {
  const messages = useMessages(importMessages);
  const isHydrated = useIsHydrated();
  const { controlProps, note } = useFieldNote(
    'files',
    messages.filesHint(IMPORT_LIMITS.maxTotalBytes / MEGABYTE),
  );

  /** A browser reports no change when the same file is chosen again, even after it was edited. */
  function clearFiles(event: MouseEvent<HTMLInputElement>): void {
    event.currentTarget.value = '';
    onChooseFiles([]);
  }

  return (
    <div className="flex flex-col gap-1.5">
      <div className="relative flex flex-col items-center gap-2 rounded-xl border border-dashed border-input bg-muted/40 p-6 text-center outline-offset-2 outline-accent hover:bg-muted has-focus-visible:outline-2">
        <FileUp className="size-6 text-accent" />
        <p className="text-sm font-semibold wrap-anywhere">
          {files.map(({ name }) => name).join(', ') || messages.dropFiles}
        </p>
        <input
          type="file"
          multiple
          name="files"
          accept={Object.keys(FORMATS_BY_EXTENSION).join(',')}
          aria-label={messages.dropFiles}
          disabled={!isHydrated}
          onClick={clearFiles}
          onChange={(event) => onChooseFiles([...(event.currentTarget.files ?? [])])}
          className="absolute inset-0 size-full cursor-pointer opacity-0"
          {...controlProps}
        />
      </div>
      {note}
    </div>
  );
}
