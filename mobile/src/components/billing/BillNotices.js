import { Banner } from '../kit';

/** What could not be billed, and why. Red ones stop Finalize. */
export function BillNotices({ problems = [], warnings = [] }) {
  return [...problems, ...warnings].map(({ message, detail, blocks }, index) => (
    <Banner key={index} tone={blocks ? 'red' : 'amber'} title={message} message={detail} />
  ));
}
