const QUIET_MS = 1000;

/** Gives `progress(stage, done, total)`, which prints when a stage starts or ends, and at most once a second between. */
export function createProgress() {
  let shown = {};
  return (stage, done, total) => {
    if (stage === shown.stage && done < total && Date.now() < shown.at + QUIET_MS) return;
    shown = { stage, at: Date.now() };
    console.log(done ? `${stage}: ${done} of ${total}` : `${stage}…`);
  };
}

export const rowCount = ({ tables }) => Object.values(tables).reduce((sum, rows) => sum + rows, 0);
