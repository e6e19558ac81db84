import { Callout, type Notice } from '../../components/Callout';
import { getWriteErrorNotice } from '../library/writeErrorNotice';

interface OutcomeCalloutProps<Outcome extends string> {
  mutation: { data: Outcome | undefined; error: Error | null };
  notices: Record<Outcome, Notice | null>;
}

/** Shows the result of a purchase, a restore or an ad. */
export function OutcomeCallout<Outcome extends string>({
  mutation,
  notices,
}: OutcomeCalloutProps<Outcome>) {
  if (mutation.error !== null) {
    return <Callout {...getWriteErrorNotice(mutation.error)} />;
  }
  const notice = mutation.data === undefined ? null : notices[mutation.data];
  return notice && <Callout {...notice} />;
}
