'use client';
/** Upload, choices, preview and publish in one form. Every edit refreshes the preview. */
import { Send } from 'lucide-react';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ActionForm } from '@/components/forms/ActionForm';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useLanguage, useMessages } from '@/components/layout/LanguageProvider';
import { Alert } from '@/components/ui/Alert';
import type { SelectOption } from '@/components/ui/Input';
import type { ActionResult } from '@/lib/actions/actionResult';
import { findSizeProblem } from '@/lib/import/limits';
import { formatProblem } from '@/lib/import/problemMessages';
import { submitImport } from './actions';
import { AutoSubmit } from './AutoSubmit';
import { ChangesCard } from './ChangesCard';
import { ExampleCard } from './ExampleCard';
import { importMessages } from './messages';
import { NameQuestionsCard } from './NameQuestionsCard';
import { ProblemAlerts } from './ProblemAlerts';
import type { ImportReport, NameQuestion, TariffChoice } from './report';
import { UploadCard } from './UploadCard';

interface ImportFormProps {
  roadOptions: SelectOption[];
  defaultRoadId?: string;
  defaultSegment?: string;
}

/** A report lists only open questions. Answered ones stay in the form, which submits their answers. */
interface Questions {
  names: NameQuestion[];
  choices: TariffChoice[];
}

const NO_QUESTIONS: Questions = { names: [], choices: [] };

function addQuestions({ names, choices }: Questions, report: ImportReport): Questions {
  const newNames = report.nameQuestions.filter(({ key }) => !names.some((question) => question.key === key));
  return { names: [...names, ...newNames], choices: [...new Set([...choices, ...report.openChoices])] };
}

async function uploadImport(formData: FormData): Promise<ActionResult<ImportReport>> {
  try {
    return await submitImport(formData);
  } catch (error) {
    // Without a session a large body never reaches the action, so an empty one checks for that cause.
    const result = await submitImport(new FormData());
    if (result.status === 'signed_out') return result;
    throw error;
  }
}

export function ImportForm(props: ImportFormProps): ReactNode {
  const messages = useMessages(importMessages);
  const language = useLanguage();
  const [files, setFiles] = useState<File[]>([]);
  const [editCount, setEditCount] = useState(0);
  const [publishCount, setPublishCount] = useState(0);
  const [questions, setQuestions] = useState(NO_QUESTIONS);
  const [report, setReport] = useState<(ImportReport & { editCount: number }) | null>(null);

  function chooseFiles(chosenFiles: File[]): void {
    setFiles(chosenFiles);
    setQuestions(NO_QUESTIONS);
    setReport(null);
  }

  async function submitForm(formData: FormData): Promise<ActionResult<ImportReport>> {
    const sizeProblem = findSizeProblem(files);
    if (sizeProblem) return { status: 'invalid', message: formatProblem(sizeProblem, language) };
    const result = await uploadImport(formData);
    if (result.status === 'forbidden') setReport(null);
    return result;
  }

  function showResult(newReport: ImportReport | undefined): void {
    if (!newReport) {
      chooseFiles([]);
      setPublishCount(publishCount + 1);
      return;
    }
    setReport({ ...newReport, editCount });
    setQuestions((asked) => addQuestions(asked, newReport));
  }

  return (
    <ActionForm
      key={publishCount}
      action={submitForm}
      onSuccess={({ data }) => showResult(data)}
      onChange={() => setEditCount(editCount + 1)}
    >
      {files.length > 0 && <AutoSubmit editCount={editCount} />}
      <UploadCard {...props} files={files} choices={questions.choices} onChooseFiles={chooseFiles} />
      {files.length === 0 && <ExampleCard />}
      {questions.names.length > 0 && <NameQuestionsCard questions={questions.names} />}
      {report && <ProblemAlerts report={report} />}
      {report?.changes?.counts.length === 0 && <Alert tone="info" title={messages.noChanges} />}
      {report?.changes && report.changes.counts.length > 0 && (
        <ChangesCard changes={report.changes}>
          <SubmitButton
            name="fingerprint"
            value={report.changes.fingerprint}
            disabled={report.editCount !== editCount || report.openChoices.length > 0}
          >
            <Send />
            {messages.publish}
          </SubmitButton>
        </ChangesCard>
      )}
    </ActionForm>
  );
}
