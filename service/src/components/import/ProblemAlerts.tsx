/** What blocks an import, and what looks wrong in it. */
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Alert } from '@/components/ui/Alert';
import { importMessages } from './messages';
import type { ImportReport, ReportedProblem } from './report';

function ProblemList({ problems }: { problems: ReportedProblem[] }): ReactNode {
  return (
    <ul tabIndex={0} className="max-h-80 space-y-2 overflow-y-auto wrap-anywhere">
      {problems.map(({ location, message }, index) => (
        <li key={index}>
          {message} <span className="text-xs text-muted-foreground">{location}</span>
        </li>
      ))}
    </ul>
  );
}

export function ProblemAlerts({ report }: { report: ImportReport }): ReactNode {
  const messages = useMessages(importMessages);
  const { errors, warnings, omittedProblemCount } = report;
  return (
    <>
      {errors.length > 0 && (
        <Alert tone="danger" title={messages.errors}>
          <ProblemList problems={errors} />
        </Alert>
      )}
      {warnings.length > 0 && (
        <Alert tone="warning" title={messages.warnings(warnings.length)}>
          <ProblemList problems={warnings} />
        </Alert>
      )}
      {omittedProblemCount > 0 && (
        <Alert tone="neutral" title={messages.omittedProblems(omittedProblemCount)} />
      )}
      {report.openChoices.map((choice) => (
        <Alert key={choice} tone="info" title={messages.choices[choice].reminder} />
      ))}
      {report.isOutdated && <Alert tone="danger" title={messages.previewOutdated} />}
    </>
  );
}
