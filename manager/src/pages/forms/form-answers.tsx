import { Description, DescriptionList } from '@manager/components/ui/description-list';
import { CircleAlert, Lock } from 'lucide-react';

import type { RuleViolation } from '@/api/generated/schema';
import type { FieldErrorCode } from '@/lib/forms/answer-checks';
import { describeFieldError } from '@/lib/forms/describe-error';
import type { DescribedAnswer } from '@/lib/forms/describe-form';

interface FormAnswersProps {
  answers: DescribedAnswer[];
  violations?: RuleViolation[];
  /** Shown for each sensitive field in place of its answer, which the reader is not to see. */
  withheldText?: string;
}

function AnswerText({ answer, withheldText }: { answer: DescribedAnswer; withheldText?: string }) {
  if (answer.isSensitive && withheldText) {
    return (
      <span className="font-normal flex items-center gap-1.5 text-muted">
        <Lock size={14} />
        {withheldText}
      </span>
    );
  }
  if (!answer.isAnswered) return <span className="font-normal text-muted">{answer.text}</span>;
  return (
    <>
      {answer.text}
      {answer.isSensitive ? (
        <Lock role="img" aria-label="Sensitive" size={14} className="ms-2 inline text-muted" />
      ) : null}
    </>
  );
}

export function FormAnswers({ answers, violations = [], withheldText }: FormAnswersProps) {
  return (
    <DescriptionList>
      {answers.map((answer) => {
        const violation = violations.find(({ path }) => path === answer.path);
        return (
          <Description
            key={answer.path}
            term={answer.label}
            code={answer.paperFormCode}
            testId={`answer-${answer.path}`}
          >
            <AnswerText answer={answer} withheldText={withheldText} />
            {violation && answer.field ? (
              <p className="mt-0.5 flex gap-1.5 text-caption text-danger">
                <CircleAlert size={16} className="mt-px shrink-0" />
                Form rule:{' '}
                {describeFieldError(answer.field, violation.code as FieldErrorCode, 'en')}
              </p>
            ) : null}
          </Description>
        );
      })}
    </DescriptionList>
  );
}
