/** What blocks an import, and what looks wrong in it. */
import type { ReactNode } from 'react';
import { useMessages } from '@/components/frame/LanguageProvider';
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
  const text = useMessages(importMessages);
  const { errors, warnings, omittedProblemCount } = report;
  return (
    <>
      {errors.length > 0 && (
        <Alert tone="bad" title={text.errors}>
          <ProblemList problems={errors} />
        </Alert>
      )}
      {warnings.length > 0 && (
        <Alert tone="caution" title={text.warnings(warnings.length)}>
          <ProblemList problems={warnings} />
        </Alert>
      )}
      {omittedProblemCount > 0 && <Alert tone="neutral" title={text.omittedProblems(omittedProblemCount)} />}
      {report.needsDirectionChoice && <Alert tone="info" title={text.chooseDirections} />}
      {report.isOutdated && <Alert tone="bad" title={text.previewOutdated} />}
    </>
  );
}
