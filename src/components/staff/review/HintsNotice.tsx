import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { ContributionReview, MachineHints } from '@/services/reviews';

interface HintsNoticeProps {
  review: ContributionReview;
}

const OCR_PROBLEMS: Record<Exclude<MachineHints['ocrStatus'], 'read'>, string> = {
  unavailable: "Automatic reading isn't set up on this server.",
  failed: 'Automatic reading failed.',
  nothing_readable: 'No text could be read automatically.',
};

function describeProblem(hints: MachineHints | null): string | null {
  if (!hints) return OCR_PROBLEMS.failed;
  if (hints.ocrStatus !== 'read') return OCR_PROBLEMS[hints.ocrStatus];
  return hints.ingredientText === '' ? 'No ingredient list was found in these photos.' : null;
}

/** Says when the automatic reading is missing or incomplete. */
export function HintsNotice({ review }: HintsNoticeProps): ReactElement | null {
  if (review.hintsState === 'pending') {
    return (
      <Banner
        icon="hourglass-outline"
        title="Reading the photos…"
        message="You can start without the automatic hints."
      />
    );
  }
  const problem = describeProblem(review.machineHints);
  if (problem === null) return null;
  return <Banner tone="warning" title={problem} message="Read the photos yourself." />;
}
